import { MAX_INTENSITY } from "./painEntry";

// The chart's geometry, in points and in left-to-right order. A position is a fraction of the width.
export const CHART_HEIGHT = 176;
export const GRID_PERCENTS = [100, 50, 0];
export const BASELINE_Y = 152;

const PLOT_HEIGHT = 140;
const PAIN_ROW_Y = 167;
const BAR_WIDTH_FRACTION = 0.64;
const MIN_SLOT_WIDTH_FOR_GAPS = 4;
const STUB_SIZE = 4;
const PAIN_DOT_RADIUS = { min: 2.5, max: 7.5 };

export function getPercentY(percent) {
  return BASELINE_Y - (PLOT_HEIGHT * percent) / 100;
}

/** Returns the position of the centre of the day at `dayIndex`. */
export function getDayPosition(dayIndex, dayCount) {
  return (dayIndex + 0.5) / dayCount;
}

/** Returns `{ dayIndex, x, width, height, radius }` for each of `days` that has a check-in. */
export function getBars(days, chartWidth) {
  const slotWidth = chartWidth / days.length;
  const hasGaps = slotWidth >= MIN_SLOT_WIDTH_FOR_GAPS;
  const barWidth = hasGaps ? slotWidth * BAR_WIDTH_FRACTION : slotWidth;

  return days.flatMap(({ heldTallPercent }, dayIndex) => {
    if (heldTallPercent === null) return [];
    // A day at or near 0% is a stub, which tells it from a blank day at any bar width.
    const height = Math.max(STUB_SIZE, BASELINE_Y - getPercentY(heldTallPercent));
    const width = height === STUB_SIZE ? Math.max(STUB_SIZE, barWidth) : barWidth;
    const x = chartWidth * getDayPosition(dayIndex, days.length) - width / 2;
    return { dayIndex, x, width, height, radius: hasGaps ? Math.min(5, width / 3) : 0 };
  });
}

/** Returns `{ x, y, radius }` for each of `days` with pain; the strongest entry sets the radius. */
export function getPainDots(days, chartWidth) {
  const { min, max } = PAIN_DOT_RADIUS;
  const fullRadius = Math.max(min, Math.min(max, chartWidth / days.length / 2));

  return days.flatMap(({ painEntries }, dayIndex) => {
    if (painEntries.length === 0) return [];
    const intensity = Math.max(...painEntries.map((entry) => entry.intensity));
    return {
      x: chartWidth * getDayPosition(dayIndex, days.length),
      y: PAIN_ROW_Y,
      radius: fullRadius * (0.4 + (0.6 * intensity) / MAX_INTENSITY),
    };
  });
}
