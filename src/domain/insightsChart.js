import { MAX_INTENSITY } from "./painEntry";

// The chart's geometry in points, from left to right. A position is a fraction of the width.
export const CHART_HEIGHT = 176;
export const GRID_PERCENTS = [100, 50, 0];

const BASELINE_Y = 152;
const PLOT_HEIGHT = 140;
const PAIN_ROW_Y = 167;
const BAR_WIDTH_FRACTION = 0.64;
const MIN_SLOT_WIDTH_FOR_GAPS = 4;
const MAX_BAR_RADIUS = 5;
const STUB_SIZE = 4;
const PAIN_DOT_RADIUS = { min: 2.5, max: 7.5 };

export function getPercentY(percent) {
  return BASELINE_Y - (PLOT_HEIGHT * percent) / 100;
}

/** Returns the position of the centre of the day at `dayIndex`. */
export function getDayPosition(dayIndex, dayCount) {
  return (dayIndex + 0.5) / dayCount;
}

/** Returns a rounded rectangle for each of `days` that has a check-in. */
export function getBars(days, chartWidth) {
  const slotWidth = chartWidth / days.length;
  const hasGaps = slotWidth >= MIN_SLOT_WIDTH_FOR_GAPS;
  const width = hasGaps ? slotWidth * BAR_WIDTH_FRACTION : slotWidth;
  const radius = hasGaps ? Math.min(MAX_BAR_RADIUS, width / 3) : 0;

  return days.flatMap(({ heldTallPercent }, dayIndex) => {
    if (heldTallPercent === null) return [];
    const centerX = chartWidth * getDayPosition(dayIndex, days.length);
    const height = BASELINE_Y - getPercentY(heldTallPercent);
    if (height < STUB_SIZE) {
      // A day at or near 0% straddles the baseline, which tells it from a blank day at any scale.
      const stub = { width: Math.max(STUB_SIZE, width), height: STUB_SIZE, radius: STUB_SIZE / 2 };
      return { dayIndex, centerX, bottomY: BASELINE_Y + STUB_SIZE / 2, ...stub };
    }
    return { dayIndex, centerX, bottomY: BASELINE_Y, width, height, radius };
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
