import { mapCropToImage } from "./crop";
import { isInsideImage } from "./imageView";
import { getQuantile } from "./statistics";

const GRID_SIZE = 12;
const HIGHLIGHT_QUANTILE = 0.9;
const TARGET_BRIGHTNESS = 170;
const MAX_GAIN = 4;

/** Returns the brightness, from 0 to 255, of the well-lit part of `crop`. */
export function measureBrightness(image, crop) {
  "worklet";
  const { data, origin, xStride, yStride } = image;
  const levels = [];
  for (let row = 0.5; row < GRID_SIZE; row++) {
    for (let column = 0.5; column < GRID_SIZE; column++) {
      const [x, y] = mapCropToImage(crop, column / GRID_SIZE, row / GRID_SIZE);
      if (!isInsideImage(image, x, y)) continue;
      const index = origin + Math.floor(x) * xStride + Math.floor(y) * yStride;
      levels.push((data[index] + data[index + 1] + data[index + 2]) / 3);
    }
  }
  return levels.length > 0 ? getQuantile(levels, HIGHLIGHT_QUANTILE) : 0;
}

/** Returns the factor that brings a dim `crop` to a normal exposure; it never darkens. */
export function getExposureGain(image, crop) {
  "worklet";
  return Math.max(1, Math.min(MAX_GAIN, TARGET_BRIGHTNESS / measureBrightness(image, crop)));
}
