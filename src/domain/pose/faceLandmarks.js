// Landmarks are a flat array of x, y and z, in image pixels, for each of the face mesh's points.

import { getExposureGain } from "./brightness";
import { mapCropToImage } from "./crop";
import { runModel } from "./inference";

export const FACE_INPUT_SIZE = 192;
export const LANDMARK_COUNT = 468;
export const LANDMARK = {
  forehead: 10,
  chin: 152,
  noseBridge: 168,
  noseBase: 2,
  rightEyeCorner: 33,
  leftEyeCorner: 263,
  rightCheek: 234,
  leftCheek: 454,
  rightJaw: 132,
  leftJaw: 361,
};
const CROP_TO_BOUNDS_RATIO = 1.4;

/** Writes the model's `coordinates`, which are relative to `crop`, into `landmarks`. */
function decodeLandmarks(coordinates, crop, landmarks) {
  "worklet";
  const scale = crop.sizePx / FACE_INPUT_SIZE;
  const cosine = Math.cos(crop.angleRad) * scale;
  const sine = Math.sin(crop.angleRad) * scale;
  const [originX, originY] = mapCropToImage(crop, 0, 0);
  for (let index = 0; index < landmarks.length; index += 3) {
    landmarks[index] = originX + coordinates[index] * cosine - coordinates[index + 1] * sine;
    landmarks[index + 1] = originY + coordinates[index] * sine + coordinates[index + 1] * cosine;
    landmarks[index + 2] = coordinates[index + 2] * scale;
  }
}

/** Returns the crop that has the eyes level and a margin around the bounds of `landmarks`. */
function getLandmarkCrop(landmarks) {
  "worklet";
  const rightIndex = LANDMARK.rightEyeCorner * 3;
  const leftIndex = LANDMARK.leftEyeCorner * 3;
  const angleRad = Math.atan2(
    landmarks[leftIndex + 1] - landmarks[rightIndex + 1],
    landmarks[leftIndex] - landmarks[rightIndex],
  );
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);

  let minU = Infinity;
  let maxU = -Infinity;
  let minV = Infinity;
  let maxV = -Infinity;
  for (let index = 0; index < landmarks.length; index += 3) {
    const u = landmarks[index] * cosine + landmarks[index + 1] * sine;
    const v = landmarks[index + 1] * cosine - landmarks[index] * sine;
    if (u < minU) minU = u;
    if (u > maxU) maxU = u;
    if (v < minV) minV = v;
    if (v > maxV) maxV = v;
  }
  const centerU = (minU + maxU) / 2;
  const centerV = (minV + maxV) / 2;
  return {
    centerX: centerU * cosine - centerV * sine,
    centerY: centerU * sine + centerV * cosine,
    sizePx: Math.max(maxU - minU, maxV - minV) * CROP_TO_BOUNDS_RATIO,
    angleRad,
  };
}

/** Fits `landmarks` to the face in `crop`. Returns their own crop, or null without a face. */
export function fitLandmarks(runner, image, crop, landmarks) {
  "worklet";
  // The exposure follows the face alone, so that a window behind the user does not set it.
  const gain = getExposureGain(image, { ...crop, sizePx: crop.sizePx / 2 / CROP_TO_BOUNDS_RATIO });
  const { coordinates, scores: presenceLogits } = runModel(runner, image, crop, gain);
  if (!(presenceLogits[0] > 0)) return null;
  decodeLandmarks(coordinates, crop, landmarks);
  return getLandmarkCrop(landmarks);
}
