// Points are a flat array of x, y and z in the camera frame for each landmark, in units of the
// face's own distance.

import { LANDMARK, LANDMARK_COUNT } from "./faceLandmarks";
import {
  addVectors,
  getCrossProduct,
  getMeanVector,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from "./vector";

// The root mean square distance of an adult's points from their centroid.
const FACE_RADIUS_M = 0.054;
// The model's faces are too flat: with its own z, a nod reads too small.
const LANDMARK_Z_GAIN = 1.15;
const NOSE_AXIS_WEIGHT = 0.5;

function getPoint(points, landmarkIndex) {
  "worklet";
  return [points[landmarkIndex * 3], points[landmarkIndex * 3 + 1], points[landmarkIndex * 3 + 2]];
}

/**
 * Writes each landmark into `points`, on its pixel's viewing ray. The model's z runs along that
 * ray, not along the optical axis; confusing the two makes sitting 5 cm lower read as 5° of pitch.
 */
export function unprojectLandmarks(landmarks, image, points) {
  "worklet";
  const { width, height, focalLengthPx } = image;
  for (let index = 0; index < landmarks.length; index += 3) {
    const rayX = (landmarks[index] - width / 2) / focalLengthPx;
    const rayY = (landmarks[index + 1] - height / 2) / focalLengthPx;
    const distance = 1 + (LANDMARK_Z_GAIN * landmarks[index + 2]) / focalLengthPx;
    const depth = distance / Math.sqrt(1 + rayX * rayX + rayY * rayY);
    points[index] = rayX * depth;
    points[index + 1] = rayY * depth;
    points[index + 2] = depth;
  }
}

/** Returns the unit vector from the centroid of one list of landmarks to that of another. */
function getAxis(points, fromIndices, toIndices) {
  "worklet";
  const getCentroid = (indices) => getMeanVector(indices.map((index) => getPoint(points, index)));
  return normalizeVector(subtractVectors(getCentroid(toIndices), getCentroid(fromIndices)));
}

function getLeftAxis(points) {
  "worklet";
  return getAxis(
    points,
    [LANDMARK.rightEyeCorner, LANDMARK.rightCheek],
    [LANDMARK.leftEyeCorner, LANDMARK.leftCheek],
  );
}

/** Returns the unit vector from the chin to the forehead and the normal of the face. */
export function getFacePlaneAxes(points) {
  "worklet";
  const upAxis = getAxis(points, [LANDMARK.chin], [LANDMARK.forehead]);
  return { upAxis, forwardAxis: normalizeVector(getCrossProduct(getLeftAxis(points), upAxis)) };
}

/**
 * Returns the head's axes from landmarks alone. The normal of the face and the line from the jaw to
 * the nose err in different poses, so `forwardAxis` blends the two.
 */
export function getHeadAxes(points) {
  "worklet";
  const noseAxis = getAxis(points, [LANDMARK.rightJaw, LANDMARK.leftJaw], [LANDMARK.noseBase]);
  const forwardAxis = normalizeVector(
    addVectors(getFacePlaneAxes(points).forwardAxis, scaleVector(noseAxis, NOSE_AXIS_WEIGHT)),
  );
  const upAxis = normalizeVector(getCrossProduct(forwardAxis, getLeftAxis(points)));
  return { upAxis, forwardAxis };
}

function getRootMeanSquareRadius(points) {
  "worklet";
  let variance = 0;
  for (let axis = 0; axis < 3; axis++) {
    let sum = 0;
    let squareSum = 0;
    for (let index = axis; index < points.length; index += 3) {
      sum += points[index];
      squareSum += points[index] * points[index];
    }
    variance += squareSum / LANDMARK_COUNT - (sum / LANDMARK_COUNT) ** 2;
  }
  return Math.sqrt(variance);
}

/** Returns the position of the nose bridge in metres, for a face of average size. */
export function getFacePositionFromScale(points) {
  "worklet";
  const metersPerUnit = FACE_RADIUS_M / getRootMeanSquareRadius(points);
  return scaleVector(getPoint(points, LANDMARK.noseBridge), metersPerUnit);
}
