import { detectFaceCrops, DETECTOR_INPUT_SIZE, isSameFace } from "./faceDetection";
import { FACE_INPUT_SIZE, fitLandmarks, LANDMARK_COUNT } from "./faceLandmarks";
import { createModelRunner } from "./inference";

const MAX_FIT_COUNT = 3;
const MAX_SETTLED_CROP_CHANGE = 0.05;
const MAX_FOLLOWED_CROP_CHANGE = 0.15;
const REDETECTION_INTERVAL_MS = 2000;

export function createFaceTracker(models) {
  "worklet";
  return {
    detectorRunner: createModelRunner(models.detector, DETECTOR_INPUT_SIZE, -1),
    faceRunner: createModelRunner(models.face, FACE_INPUT_SIZE, 0),
    landmarks: new Float32Array(LANDMARK_COUNT * 3),
    crop: null,
    searchedAtMs: -Infinity,
  };
}

/** Returns how far the crop moved, grew or turned, as a fraction of its size. */
function getCropChange(crop, nextCrop) {
  "worklet";
  const changePx = Math.hypot(
    nextCrop.centerX - crop.centerX,
    nextCrop.centerY - crop.centerY,
    nextCrop.sizePx - crop.sizePx,
    ((nextCrop.angleRad - crop.angleRad) * crop.sizePx) / 2,
  );
  return changePx / crop.sizePx;
}

/** Landmarks from a badly placed crop are biased, so the fit repeats after a large movement. */
function fitUntilSettled(tracker, image, initialCrop) {
  "worklet";
  let crop = initialCrop;
  for (let fitCount = 0; fitCount < MAX_FIT_COUNT; fitCount++) {
    const nextCrop = fitLandmarks(tracker.faceRunner, image, crop, tracker.landmarks);
    if (!nextCrop || getCropChange(crop, nextCrop) < MAX_SETTLED_CROP_CHANGE) return nextCrop;
    crop = nextCrop;
  }
  return crop;
}

function fitFirstFace(tracker, image, candidateCrops) {
  "worklet";
  for (const candidateCrop of candidateCrops) {
    const crop = fitUntilSettled(tracker, image, candidateCrop);
    if (crop) return crop;
  }
  return null;
}

/** Searches the whole image, then its centre square, where the detector sees smaller faces. */
function acquireFace(tracker, image, timeMs) {
  "worklet";
  tracker.searchedAtMs = timeMs;
  const fitFaceWithin = (sizePx) =>
    fitFirstFace(tracker, image, detectFaceCrops(tracker.detectorRunner, image, sizePx));
  return (
    fitFaceWithin(Math.max(image.width, image.height)) ??
    fitFaceWithin(Math.min(image.width, image.height))
  );
}

/**
 * Periodically returns the detector's crops of any larger face and of the tracked one. Without
 * them, the tracker would stay on a bystander after the user has sat down again, and on a face in
 * profile its crop would shrink from fit to fit, which changes the pitch.
 */
function redetectFaceCrops(tracker, image, timeMs) {
  "worklet";
  if (timeMs - tracker.searchedAtMs < REDETECTION_INTERVAL_MS) return [];
  tracker.searchedAtMs = timeMs;
  return detectFaceCrops(tracker.detectorRunner, image, Math.max(image.width, image.height)).filter(
    (crop) => crop.sizePx > tracker.crop.sizePx || isSameFace(crop, tracker.crop),
  );
}

/** After a jump the model can settle on a part of the face, so such a fit is discarded. */
function followFace(tracker, image, timeMs) {
  "worklet";
  if (!tracker.crop) return null;
  const redetectedCrop = fitFirstFace(tracker, image, redetectFaceCrops(tracker, image, timeMs));
  if (redetectedCrop) return redetectedCrop;
  const crop = fitUntilSettled(tracker, image, tracker.crop);
  return crop && getCropChange(tracker.crop, crop) < MAX_FOLLOWED_CROP_CHANGE ? crop : null;
}

/** Follows the largest face into `image`. Returns whether `tracker.landmarks` now describe one. */
export function trackFace(tracker, image, timeMs) {
  "worklet";
  tracker.crop = followFace(tracker, image, timeMs) ?? acquireFace(tracker, image, timeMs);
  return tracker.crop !== null;
}
