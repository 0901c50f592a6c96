// Writes rendered images with the noise of a phone's sensors.
import sharp from "sharp";

import { COLOR_SIZE, DEPTH_SIZE } from "./frameFormat";

const JPEG_QUALITY = 85;
const DEPTH_NOISE_MM = 1.5;
const MAX_DEPTH_MM = 1500;
const DEPTH_HOLE_PROBABILITY = 0.02;

/** Returns a roughly normal value with a mean of 0 and a standard deviation of 1. */
function getNoise({ getFraction }) {
  return 2 * (getFraction() + getFraction() + getFraction()) - 3;
}

export async function writeColorImage(filePath, png, { noiseLevel, random }) {
  const levels = await sharp(png).removeAlpha().raw().toBuffer();
  const noisyLevels = new Uint8ClampedArray(levels).map(
    (level) => level + noiseLevel * getNoise(random),
  );
  await sharp(noisyLevels, { raw: { ...COLOR_SIZE, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY })
    .toFile(filePath);
}

/** `depthsMm` has the bottom row first, as WebGL returns it. */
export async function writeDepthImage(filePath, depthsMm, random) {
  const readingsMm = Uint16Array.from(depthsMm, (depthMm) => {
    const hasReading = depthMm <= MAX_DEPTH_MM && random.getFraction() >= DEPTH_HOLE_PROBABILITY;
    return hasReading ? Math.round(depthMm + DEPTH_NOISE_MM * getNoise(random)) : 0;
  });
  await sharp(readingsMm, { raw: { ...DEPTH_SIZE, channels: 1 } })
    .flip()
    .toColourspace("grey16")
    .toFile(filePath);
}
