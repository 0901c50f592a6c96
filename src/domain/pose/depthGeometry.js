// A depth map is an image view of metres along the optical axis, with the colour image's field of
// view. Pixels without a reading hold 0 or NaN.

import { getHeadAxes, unprojectKeypoints, unprojectLandmark } from "./headGeometry";
import { isInsideImage, unprojectPixel } from "./imageView";
import { KEYPOINT } from "./keypoints";
import { evaluatePlane, fitPlane, getMedian } from "./statistics";
import { DEG_PER_RAD, scaleVector } from "./vector";

const WINDOW_RADIUS_PX = 6;
const WINDOW_STEP_PX = 2;
const MIN_WINDOW_READING_COUNT = 10;
const MIN_FACE_READING_COUNT = 150;
// Each pass drops readings farther than this from the previous fit: background, hair or a hand.
const OUTLIER_LIMITS_M = [0.03, 0.01];
// A steeper plane was fitted to an occluder, such as hair over a cheek, and not to the face.
const MAX_TILT_ERROR_DEG = 20;

/** Returns the depth at pixel (x, y) of the colour `image`, or null without a reading. */
function readDepthM(depthMap, image, x, y) {
  "worklet";
  if (!isInsideImage(image, x, y)) return null;
  const column = Math.floor((x * depthMap.width) / image.width);
  const row = Math.floor((y * depthMap.height) / image.height);
  const depthM =
    depthMap.data[depthMap.origin + column * depthMap.xStride + row * depthMap.yStride];
  return depthM > 0 && depthM < Infinity ? depthM : null;
}

/** Returns the position at the median depth around pixel (x, y), or null with too few readings. */
export function measurePosition(depthMap, image, x, y) {
  "worklet";
  const depthsM = [];
  for (let dy = -WINDOW_RADIUS_PX; dy <= WINDOW_RADIUS_PX; dy += WINDOW_STEP_PX) {
    for (let dx = -WINDOW_RADIUS_PX; dx <= WINDOW_RADIUS_PX; dx += WINDOW_STEP_PX) {
      const depthM = readDepthM(depthMap, image, x + dx, y + dy);
      if (depthM !== null) depthsM.push(depthM);
    }
  }
  if (depthsM.length < MIN_WINDOW_READING_COUNT) return null;
  return unprojectPixel(image, x, y, getMedian(depthsM));
}

/** Fits metres per unit of the points across the face; the slope is the landmarks' tilt error. */
function fitScalePlane(depthMap, image, landmarks) {
  "worklet";
  const rows = [];
  for (let index = 0; index < landmarks.length; index += 3) {
    const x = landmarks[index];
    const y = landmarks[index + 1];
    const point = unprojectLandmark(image, x, y, landmarks[index + 2]);
    const depthM = readDepthM(depthMap, image, x, y);
    if (depthM !== null) rows.push([point[0], point[1], depthM / point[2]]);
  }
  if (rows.length < MIN_FACE_READING_COUNT) return null;

  let plane = { slopeX: 0, slopeY: 0, offset: getMedian(rows.map((row) => row[2])) };
  for (const limitM of OUTLIER_LIMITS_M) {
    const inliers = rows.filter(
      (row) => Math.abs(row[2] - evaluatePlane(plane, row[0], row[1])) < limitM,
    );
    if (inliers.length < MIN_FACE_READING_COUNT) return null;
    plane = fitPlane(inliers);
  }
  const tiltErrorDeg =
    Math.atan(Math.hypot(plane.slopeX, plane.slopeY) / plane.offset) * DEG_PER_RAD;
  return tiltErrorDeg <= MAX_TILT_ERROR_DEG ? plane : null;
}

/**
 * Moves the keypoints of one fit along their viewing rays onto the measured face. Returns the
 * head's axes and `facePosition`, or null when too little of the face has usable depth.
 */
export function measureHeadWithDepth(depthMap, image, { landmarks, keypoints }) {
  "worklet";
  const [bridgeX, bridgeY] = keypoints[KEYPOINT.noseBridge];
  const facePosition = measurePosition(depthMap, image, bridgeX, bridgeY);
  const plane = facePosition && fitScalePlane(depthMap, image, landmarks);
  if (!plane) return null;

  const points = unprojectKeypoints(keypoints, image).map((point) =>
    scaleVector(point, evaluatePlane(plane, point[0], point[1])),
  );
  return { ...getHeadAxes(points), facePosition };
}
