import { getCropChange } from "./crop";
import { detectFaceCrops, DETECTOR_INPUT_SIZE, isSameFace } from "./faceDetection";
import { fitDetectedFace, refitFace } from "./faceFitting";
import { FACE_INPUT_SIZE } from "./faceLandmarks";
import { createModelRunner } from "./inference";

const MAX_FOLLOWED_CROP_CHANGE = 0.15;
const MAX_DETECTOR_CROP_DIFFERENCE = 0.2;
const REDETECTION_INTERVAL_MS = 2000;

export function createFaceTracker(models) {
  "worklet";
  return {
    detectorRunner: createModelRunner(models.detector, DETECTOR_INPUT_SIZE, -1),
    faceRunner: createModelRunner(models.face, FACE_INPUT_SIZE, 0),
    face: null,
    searchedAtMs: -Infinity,
  };
}

function fitFirstFace(tracker, image, candidateCrops) {
  "worklet";
  for (const candidateCrop of candidateCrops) {
    const face = fitDetectedFace(tracker.faceRunner, image, candidateCrop);
    if (face) return face;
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
 * Periodically returns the detector's crops of any larger face, and of the tracked one when the two
 * crops disagree. Without them, the tracker would stay on a bystander after the user has sat down
 * again, and on a face in profile its crop would shrink from fit to fit, which changes the pitch.
 */
function redetectFaceCrops(tracker, image, timeMs) {
  "worklet";
  if (timeMs - tracker.searchedAtMs < REDETECTION_INTERVAL_MS) return [];
  tracker.searchedAtMs = timeMs;
  const trackedCrop = tracker.face.crop;
  const crops = detectFaceCrops(tracker.detectorRunner, image, Math.max(image.width, image.height));
  return crops.filter((crop) =>
    isSameFace(crop, trackedCrop)
      ? getCropChange(trackedCrop, crop) > MAX_DETECTOR_CROP_DIFFERENCE
      : crop.sizePx > trackedCrop.sizePx,
  );
}

/** After a jump the model can settle on a part of the face, so such a fit is discarded. */
function followFace(tracker, image, timeMs) {
  "worklet";
  if (!tracker.face) return null;
  const redetectedFace = fitFirstFace(tracker, image, redetectFaceCrops(tracker, image, timeMs));
  if (redetectedFace) return redetectedFace;
  const face = refitFace(tracker.faceRunner, image, tracker.face);
  const isFollowed = face && getCropChange(tracker.face.crop, face.crop) < MAX_FOLLOWED_CROP_CHANGE;
  return isFollowed ? face : null;
}

/** Follows the largest face into `image`. Returns it, or null. */
export function trackFace(tracker, image, timeMs) {
  "worklet";
  tracker.face = followFace(tracker, image, timeMs) ?? acquireFace(tracker, image, timeMs);
  return tracker.face;
}
