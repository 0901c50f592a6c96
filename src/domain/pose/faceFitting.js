// The face model errs differently on an image and on its mirror image, so fits alternate between
// the two. A face is `{ keypoints, crop, latestFit }`, of which the first two are the mean of the
// last two fits. For a stationary face, that costs one run of the model a frame.

import { getCropChange, getMeanCrop } from "./crop";
import { fitLandmarks } from "./faceLandmarks";
import { getMeanKeypoints } from "./keypoints";

const MAX_FIT_COUNT = 3;
const MAX_SETTLED_CROP_CHANGE = 0.05;

function addFit(runner, image, { crop, latestFit }) {
  "worklet";
  const fit = fitLandmarks(runner, image, crop, { isMirrored: !latestFit.isMirrored });
  return {
    keypoints: getMeanKeypoints([latestFit.keypoints, fit.keypoints]),
    crop: getMeanCrop(latestFit.crop, fit.crop),
    latestFit: fit,
  };
}

/**
 * Follows `previousFace` into `image`. Landmarks from a badly placed crop are biased, so the fit
 * repeats after a large movement. Returns null when two consecutive fits have no face.
 */
export function refitFace(runner, image, previousFace) {
  "worklet";
  let face = previousFace;
  for (let fitCount = 0; fitCount < MAX_FIT_COUNT; fitCount++) {
    const nextFace = addFit(runner, image, face);
    if (!face.latestFit.hasFace && !nextFace.latestFit.hasFace) return null;
    const isSettled = getCropChange(face.crop, nextFace.crop) < MAX_SETTLED_CROP_CHANGE;
    if (isSettled && nextFace.latestFit.hasFace) return nextFace;
    face = nextFace;
  }
  return face;
}

/** Returns the face in the detector's `crop`, or null. The first fit only improves on that crop. */
export function fitDetectedFace(runner, image, crop) {
  "worklet";
  const latestFit = fitLandmarks(runner, image, crop, { isMirrored: false });
  return refitFace(runner, image, addFit(runner, image, { crop: latestFit.crop, latestFit }));
}
