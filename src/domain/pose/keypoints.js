// Keypoints are the landmarks that the head's pose is read from: an array of [x, y, z], in the
// order of `LANDMARK_INDEX_BY_NAME`.

import { getMeanVector } from "./vector";

const LANDMARK_INDEX_BY_NAME = {
  forehead: 10,
  noseBridge: 168,
  noseTip: 1,
  noseBase: 2,
  upperLip: 0,
  chin: 152,
  rightTemple: 54,
  leftTemple: 284,
  rightBrow: 105,
  leftBrow: 334,
  rightOuterEye: 33,
  leftOuterEye: 263,
  rightInnerEye: 133,
  leftInnerEye: 362,
  rightCheek: 234,
  leftCheek: 454,
  rightNostril: 98,
  leftNostril: 327,
  rightMouthCorner: 61,
  leftMouthCorner: 291,
  rightJaw: 172,
  leftJaw: 397,
};
const NAMES = Object.keys(LANDMARK_INDEX_BY_NAME);
const OPPOSITE_SIDES = { left: "right", right: "left" };

/** The index of each name in an array of keypoints. */
export const KEYPOINT = Object.fromEntries(NAMES.map((name, index) => [name, index]));

const LANDMARK_INDICES = Object.values(LANDMARK_INDEX_BY_NAME);
const OPPOSITE_KEYPOINT_INDICES = NAMES.map(
  (name) => KEYPOINT[name.replace(/^(left|right)/, (side) => OPPOSITE_SIDES[side])],
);

export function selectKeypoints(landmarks) {
  "worklet";
  return LANDMARK_INDICES.map((index) => Array.from(landmarks.subarray(index * 3, index * 3 + 3)));
}

export function getMeanKeypoints(keypointSets) {
  "worklet";
  return keypointSets[0].map((_, index) => getMeanVector(keypointSets.map((set) => set[index])));
}

/** Exchanges each left keypoint with its right counterpart. */
export function swapSides(keypoints) {
  "worklet";
  return OPPOSITE_KEYPOINT_INDICES.map((index) => keypoints[index]);
}
