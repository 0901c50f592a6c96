import { Skia } from "@shopify/react-native-skia";

import { drawChart, layOutChart } from "@/components/insights/drawChart";
import { LIGHT_COLORS } from "@/constants/colors";
import { CHART_HEIGHT } from "@/domain/insightsChart";

const CHART_WIDTH = 520;
const PIXEL_RATIO = 4;

/** Draws the Insights chart of `summary` for paper and returns it as a base64 PNG. */
export function renderChartPng(summary, isRtl) {
  const surface = Skia.Surface.Make(CHART_WIDTH * PIXEL_RATIO, CHART_HEIGHT * PIXEL_RATIO);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(LIGHT_COLORS.card));
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawChart(canvas, layOutChart(summary, { width: CHART_WIDTH, isRtl }), { colors: LIGHT_COLORS });
  const image = surface.makeImageSnapshot();
  const pngBase64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return pngBase64;
}
