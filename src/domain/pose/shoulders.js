import { getExposureGain } from "./brightness";
import { mapCropToImage } from "./crop";
import { measurePosition } from "./depthGeometry";
import { isInsideImage, unprojectPixel } from "./imageView";
import { runModel } from "./inference";
import { getMeanVector } from "./vector";

export const POSE_INPUT_SIZE = 256;
const MIN_BODY_PROBABILITY = 0.5;
const SHOULDER_INDICES = [11, 12];
// x, y, z, then the logits of visibility and presence.
const VALUES_PER_LANDMARK = 5;
// The model expects the hips at the centre of its input. Both values count face crops.
const HIPS_BELOW_FACE = 2.4;
const BODY_CROP_SIZE = 7.5;
// Depth is read on the collarbones, since a reading at the shoulder can miss the body.
const COLLARBONE_FRACTIONS = [0.2, 0.8];
const ASSUMED_SHOULDER_DEPTH_M = 0.6;

function getBodyCrop(faceCrop) {
  "worklet";
  return {
    centerX: faceCrop.centerX,
    centerY: faceCrop.centerY + HIPS_BELOW_FACE * faceCrop.sizePx,
    sizePx: BODY_CROP_SIZE * faceCrop.sizePx,
    angleRad: 0,
  };
}

/**
 * Returns the pixels of both shoulders, or null unless both are seen. The model also reports
 * shoulders outside the image as visible, so their coordinates are checked too.
 */
export function decodeShoulderPixels({ coordinates, scores }, bodyCrop, image) {
  "worklet";
  if (scores[0] < MIN_BODY_PROBABILITY) return null;
  const pixels = [];
  for (const landmarkIndex of SHOULDER_INDICES) {
    const [u, v, , visibilityLogit] = coordinates.subarray(landmarkIndex * VALUES_PER_LANDMARK);
    const [x, y] = mapCropToImage(bodyCrop, u / POSE_INPUT_SIZE, v / POSE_INPUT_SIZE);
    if (visibilityLogit > 0 && isInsideImage(image, x, y)) pixels.push([x, y]);
  }
  return pixels.length === SHOULDER_INDICES.length ? pixels : null;
}

/** Looks for the shoulders that belong to the face in `faceCrop`. */
export function detectShoulderPixels(runner, image, faceCrop) {
  "worklet";
  const bodyCrop = getBodyCrop(faceCrop);
  const outputs = runModel(runner, image, bodyCrop, getExposureGain(image, faceCrop));
  return decodeShoulderPixels(outputs, bodyCrop, image);
}

function interpolatePixel([start, end], fraction) {
  "worklet";
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/**
 * Returns the point between the shoulders at an assumed depth. It shows a drop but no movement
 * forward: a distance taken from their width varies by several centimetres between frames.
 */
export function getAssumedShoulderPosition(pixels, image) {
  "worklet";
  const [x, y] = interpolatePixel(pixels, 0.5);
  return unprojectPixel(image, x, y, ASSUMED_SHOULDER_DEPTH_M);
}

/** Returns the point between the collarbones in metres, or null unless both have depth. */
export function measureShoulderPosition(pixels, image, depthMap) {
  "worklet";
  const positions = COLLARBONE_FRACTIONS.map((fraction) => {
    const [x, y] = interpolatePixel(pixels, fraction);
    return measurePosition(depthMap, image, x, y);
  });
  return positions.includes(null) ? null : getMeanVector(positions);
}
