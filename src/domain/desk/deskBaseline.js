import { getMeanVector } from "@/domain/pose/vector";

import { getDepthEstimates, getMeanFaceDistanceM } from "./estimates";

function summarizeEstimates(estimates) {
  if (estimates.length === 0) return null;
  const shoulderPositions = estimates.map((estimate) => estimate.shoulderPosition);
  return {
    faceDistanceM: getMeanFaceDistanceM(estimates),
    facePosition: getMeanVector(estimates.map((estimate) => estimate.facePosition)),
    shoulderPosition: getMeanVector(shoulderPositions.filter(Boolean)),
  };
}

function createDistanceBaseline(faceDistanceM) {
  return faceDistanceM ? { faceDistanceM, facePosition: null, shoulderPosition: null } : null;
}

/**
 * Returns where the face and the shoulders are in the neutral position, for each estimator. When no
 * sample has a face ("Start anyway"), the distances stored in `calibration` are used.
 */
export function createDeskBaseline(samples, calibration) {
  const faceSamples = samples.filter((sample) => !sample.faceLost);
  if (faceSamples.length === 0) {
    return {
      landmarks: createDistanceBaseline(calibration.deskReference?.faceDistanceM),
      depth: createDistanceBaseline(calibration.deskReference?.depthFaceDistanceM),
    };
  }
  return {
    landmarks: summarizeEstimates(faceSamples),
    depth: summarizeEstimates(getDepthEstimates(faceSamples)),
  };
}
