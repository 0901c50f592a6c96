// Landmarks are a flat array of x, y and z, in image pixels, for each of the mesh's 468 points.

import { getExposureGain } from "./brightness";
import { mapCropToImage } from "./crop";
import { mirrorView } from "./imageView";
import { runModel } from "./inference";
import { KEYPOINT, selectKeypoints, swapSides } from "./keypoints";
import { subtractVectors } from "./vector";

export const FACE_INPUT_SIZE = 192;
const CROP_TO_BOUNDS_RATIO = 1.5;

/** Returns the landmarks for the model's `coordinates`, which are relative to `crop`. */
function decodeLandmarks(coordinates, crop) {
  "worklet";
  const landmarks = new Float32Array(coordinates.length);
  const scale = crop.sizePx / FACE_INPUT_SIZE;
  const cosine = Math.cos(crop.angleRad) * scale;
  const sine = Math.sin(crop.angleRad) * scale;
  const [originX, originY] = mapCropToImage(crop, 0, 0);
  for (let index = 0; index < landmarks.length; index += 3) {
    landmarks[index] = originX + coordinates[index] * cosine - coordinates[index + 1] * sine;
    landmarks[index + 1] = originY + coordinates[index] * sine + coordinates[index + 1] * cosine;
    landmarks[index + 2] = coordinates[index + 2] * scale;
  }
  return landmarks;
}

/** Follows the line from the forehead to the chin, since the eyes overlap in profile. */
function getUprightAngleRad(keypoints) {
  "worklet";
  const [x, y] = subtractVectors(keypoints[KEYPOINT.chin], keypoints[KEYPOINT.forehead]);
  return Math.atan2(-x, y);
}

/** Returns the crop at `angleRad` that has a margin around the bounds of `landmarks`. */
function getLandmarkCrop(landmarks, angleRad) {
  "worklet";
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

/** Returns the landmarks of `crop`, which are arbitrary unless `hasFace`. */
function runFaceModel(runner, image, crop) {
  "worklet";
  // The exposure follows the face alone, so that a window behind the user does not set it.
  const gain = getExposureGain(image, { ...crop, sizePx: crop.sizePx / 2 / CROP_TO_BOUNDS_RATIO });
  const { coordinates, scores: presenceLogits } = runModel(runner, image, crop, gain);
  return { landmarks: decodeLandmarks(coordinates, crop), hasFace: presenceLogits[0] > 0 };
}

/** Runs on the mirror image. The landmarks are in `image`, but left and right are swapped. */
function runFaceModelMirrored(runner, image, crop) {
  "worklet";
  const mirroredCrop = { ...crop, centerX: image.width - crop.centerX, angleRad: -crop.angleRad };
  const { landmarks, hasFace } = runFaceModel(runner, mirrorView(image), mirroredCrop);
  for (let index = 0; index < landmarks.length; index += 3) {
    landmarks[index] = image.width - landmarks[index];
  }
  return { landmarks, hasFace };
}

/** Returns a fit: `{ landmarks, keypoints, crop, hasFace, isMirrored }`, with a crop of its own. */
export function fitLandmarks(runner, image, crop, { isMirrored }) {
  "worklet";
  const { landmarks, hasFace } = isMirrored
    ? runFaceModelMirrored(runner, image, crop)
    : runFaceModel(runner, image, crop);
  const keypoints = isMirrored ? swapSides(selectKeypoints(landmarks)) : selectKeypoints(landmarks);
  const landmarkCrop = getLandmarkCrop(landmarks, getUprightAngleRad(keypoints));
  return { landmarks, keypoints, crop: landmarkCrop, hasFace, isMirrored };
}
