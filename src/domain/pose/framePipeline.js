import BIAS_COEFFICIENTS from "./biasCoefficients.json";
import { correctBias, getBiasFeatures } from "./biasCorrection";
import { measureBrightness } from "./brightness";
import { createCenteredCrop } from "./crop";
import { measureHeadWithDepth } from "./depthGeometry";
import { createFaceTracker, trackFace } from "./faceTracking";
import { measureHead, unprojectKeypoints } from "./headGeometry";
import { createModelRunner } from "./inference";
import { getPitchDeg } from "./pitch";
import {
  detectShoulderPixels,
  getAssumedShoulderPosition,
  measureShoulderPosition,
  POSE_INPUT_SIZE,
} from "./shoulders";
import { getVectorLength } from "./vector";

export const SAMPLE_INTERVAL_MS = 200;
// Frames arrive with jitter, so one that is this early counts as on time.
const JITTER_TOLERANCE_MS = 25;
const SHOULDER_INTERVAL_MS = 2000;
const MIN_BRIGHTNESS = 40;
const MIN_FACE_DISTANCE_M = 0.3;
const MAX_FACE_DISTANCE_M = 1;
const CAMERA_UP_AXIS = [0, -1, 0];

/**
 * Returns the pipeline's mutable state for `models` (`detector`, `face` and `pose`). Call it on the
 * thread that processes the frames, since a worklet gets only a copy of what it captures.
 */
export function createFramePipeline(models) {
  "worklet";
  return {
    faceTracker: createFaceTracker(models),
    poseRunner: createModelRunner(models.pose, POSE_INPUT_SIZE, 0),
    shoulders: null,
    processedAtMs: -Infinity,
  };
}

function hasElapsed(intervalMs, sinceMs, timeMs) {
  "worklet";
  return timeMs - sinceMs >= intervalMs - JITTER_TOLERANCE_MS;
}

export function isFrameDue(pipeline, timeMs) {
  "worklet";
  return hasElapsed(SAMPLE_INTERVAL_MS, pipeline.processedAtMs, timeMs);
}

function getFaceLostHint(image) {
  "worklet";
  const centerCrop = createCenteredCrop(image, Math.min(image.width, image.height));
  return measureBrightness(image, centerCrop) < MIN_BRIGHTNESS ? "tooDark" : "noFace";
}

function getDistanceHint(faceDistanceM) {
  "worklet";
  if (faceDistanceM < MIN_FACE_DISTANCE_M) return "tooClose";
  return faceDistanceM > MAX_FACE_DISTANCE_M ? "tooFar" : null;
}

/** The pose model costs four times as much as the face model, so its last result is reused. */
function trackShoulders(pipeline, { image, depthMap, timeMs }, faceCrop) {
  "worklet";
  const { shoulders, poseRunner } = pipeline;
  if (shoulders && !hasElapsed(SHOULDER_INTERVAL_MS, shoulders.timeMs, timeMs)) return shoulders;
  const pixels = detectShoulderPixels(poseRunner, image, faceCrop);
  return {
    timeMs,
    position: pixels && getAssumedShoulderPosition(pixels, image),
    depthPosition: pixels && depthMap && measureShoulderPosition(pixels, image, depthMap),
  };
}

function createEstimate(head, shoulderPosition) {
  "worklet";
  return { ...head, faceDistanceM: getVectorLength(head.facePosition), shoulderPosition };
}

/** Returns the sample for `frame`: `{ image, depthMap, timeMs }`, whose `depthMap` may be null. */
export function processFrame(pipeline, frame) {
  "worklet";
  const { image, depthMap, timeMs } = frame;
  pipeline.processedAtMs = timeMs;
  const face = trackFace(pipeline.faceTracker, image, timeMs);
  if (!face) {
    const hint = getFaceLostHint(image);
    return { t: timeMs, faceLost: true, hint, pitchDeg: null, shouldersDetected: false };
  }

  const shoulders = trackShoulders(pipeline, frame, face.crop);
  pipeline.shoulders = shoulders;
  const points = unprojectKeypoints(face.keypoints, image);
  const biasedHead = measureHead(points);
  const head = correctBias(biasedHead, getBiasFeatures(biasedHead, points), BIAS_COEFFICIENTS);
  const depthHead = depthMap && measureHeadWithDepth(depthMap, image, face.latestFit);
  const estimate = createEstimate(head, shoulders.position);
  const depthEstimate = depthHead && createEstimate(depthHead, shoulders.depthPosition);
  return {
    t: timeMs,
    faceLost: false,
    hint: getDistanceHint((depthEstimate ?? estimate).faceDistanceM),
    pitchDeg: getPitchDeg(estimate.forwardAxis, CAMERA_UP_AXIS),
    shouldersDetected: shoulders.position !== null,
    ...estimate,
    depthEstimate,
  };
}
