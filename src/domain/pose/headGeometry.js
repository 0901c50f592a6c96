// Points are keypoints in the camera frame, in units of the face's own distance.

import { KEYPOINT } from "./keypoints";
import {
  getCrossProduct,
  getMeanVector,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from "./vector";

// `getFaceRadius` of an adult.
const FACE_RADIUS_M = 0.063;
// The model's faces are too flat: with its own z, a nod reads too small.
const LANDMARK_Z_GAIN = 1.15;

/**
 * Returns the point of a landmark, on its pixel's viewing ray. The model's z runs along that ray,
 * not along the optical axis; confusing the two makes sitting 5 cm lower read as 5° of pitch.
 */
export function unprojectLandmark(image, x, y, z) {
  "worklet";
  const rayX = (x - image.width / 2) / image.focalLengthPx;
  const rayY = (y - image.height / 2) / image.focalLengthPx;
  const distance = 1 + (LANDMARK_Z_GAIN * z) / image.focalLengthPx;
  const depth = distance / Math.sqrt(1 + rayX * rayX + rayY * rayY);
  return [rayX * depth, rayY * depth, depth];
}

export function unprojectKeypoints(keypoints, image) {
  "worklet";
  return keypoints.map(([x, y, z]) => unprojectLandmark(image, x, y, z));
}

/** Returns the unit vector from the centroid of one list of keypoints to that of another. */
function getAxis(points, fromIndices, toIndices) {
  "worklet";
  const getCentroid = (indices) => getMeanVector(indices.map((index) => points[index]));
  return normalizeVector(subtractVectors(getCentroid(toIndices), getCentroid(fromIndices)));
}

/** Returns the unit vector from the chin to the forehead and the normal of the face. */
export function getHeadAxes(points) {
  "worklet";
  const upAxis = getAxis(points, [KEYPOINT.chin], [KEYPOINT.forehead]);
  const leftAxis = getAxis(
    points,
    [KEYPOINT.rightOuterEye, KEYPOINT.rightCheek],
    [KEYPOINT.leftOuterEye, KEYPOINT.leftCheek],
  );
  return { upAxis, forwardAxis: normalizeVector(getCrossProduct(leftAxis, upAxis)) };
}

export function getLeftAxis({ upAxis, forwardAxis }) {
  "worklet";
  return getCrossProduct(upAxis, forwardAxis);
}

/** Returns the root mean square distance of `points` from their centroid. */
export function getFaceRadius(points) {
  "worklet";
  const centroid = getMeanVector(points);
  const squares = points.map((point) => getVectorLength(subtractVectors(point, centroid)) ** 2);
  return Math.sqrt(squares.reduce((sum, square) => sum + square) / points.length);
}

/** Returns the axes, and the nose bridge's `facePosition` in metres for a face of average size. */
export function measureHead(points) {
  "worklet";
  const metersPerUnit = FACE_RADIUS_M / getFaceRadius(points);
  const facePosition = scaleVector(points[KEYPOINT.noseBridge], metersPerUnit);
  return { ...getHeadAxes(points), facePosition };
}
