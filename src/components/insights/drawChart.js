import { Skia } from "@shopify/react-native-skia";

import {
  getBars,
  getDayPosition,
  getPainDots,
  getPercentY,
  GRID_PERCENTS,
} from "@/domain/insightsChart";

/** Reduces `summary` to the plain numbers that `drawChart` needs on the UI thread. */
export function layOutChart({ days, averagePercent }, { width, isRtl }) {
  return {
    width,
    isRtl,
    dayCenters: days.map((_, dayIndex) => width * getDayPosition(dayIndex, days.length)),
    baselineY: getPercentY(0),
    gridLineYs: GRID_PERCENTS.map(getPercentY),
    averageY: averagePercent === null ? null : getPercentY(averagePercent),
    bars: getBars(days, width),
    painDots: getPainDots(days, width),
  };
}

function createPaint(color) {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(1);
  return paint;
}

function drawBars(canvas, bars, color, growth) {
  "worklet";
  const paint = createPaint(color);
  for (const { centerX, bottomY, width, height, radius } of bars) {
    // Anti-aliasing would leave seams between the square bars that touch each other.
    paint.setAntiAlias(radius > 0);
    const grownHeight = height * growth;
    const rect = Skia.XYWHRect(centerX - width / 2, bottomY - grownHeight, width, grownHeight);
    canvas.drawRRect(Skia.RRectXY(rect, radius, radius), paint);
  }
}

/**
 * Draws the chart, without its labels, for the screen and for the PDF. `growth` scales the bars
 * and dots from 0 to 1.
 */
export function drawChart(canvas, layout, { colors, growth = 1, selectedIndex = null }) {
  "worklet";
  const { width, averageY, bars } = layout;
  if (layout.isRtl) {
    canvas.translate(width, 0);
    canvas.scale(-1, 1);
  }

  const gridPaint = createPaint(colors.border);
  for (const y of layout.gridLineYs) canvas.drawLine(0, y, width, y, gridPaint);

  drawBars(canvas, bars, colors.chartBar, growth);

  if (selectedIndex !== null) {
    const x = layout.dayCenters[selectedIndex];
    const selectedBars = bars.filter((bar) => bar.dayIndex === selectedIndex);
    canvas.drawLine(x, 0, x, layout.baselineY, createPaint(colors.outline));
    drawBars(canvas, selectedBars, colors.primary, growth);
  }

  if (averageY !== null) {
    const averagePaint = createPaint(colors.text);
    averagePaint.setPathEffect(Skia.PathEffect.MakeDash([3, 4], 0));
    canvas.drawLine(0, averageY, width, averageY, averagePaint);
  }

  const painPaint = createPaint(colors.pain);
  for (const { x, y, radius } of layout.painDots) {
    canvas.drawCircle(x, y, radius * growth, painPaint);
  }
}
