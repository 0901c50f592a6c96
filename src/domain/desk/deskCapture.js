import { getPitchDeg } from "@/domain/pose/pitch";
import { getMeanVector, normalizeVector } from "@/domain/pose/vector";

import { getDepthEstimates, getMeanFaceDistanceM } from "./estimates";

function getMeanUpAxis(estimates) {
  const meanAxis = getMeanVector(estimates.map((estimate) => estimate.upAxis));
  return meanAxis && normalizeVector(meanAxis);
}

/** Reduces a capture's `samples`, each with a face, to the values that a Calibration stores. */
export function summarizeDeskCapture(samples) {
  const referenceUpAxis = getMeanUpAxis(samples);
  const depthEstimates = getDepthEstimates(samples);
  return {
    pitchesDeg: samples.map((sample) => getPitchDeg(sample.forwardAxis, referenceUpAxis)),
    referenceUpAxis,
    deskReference: {
      faceDistanceM: getMeanFaceDistanceM(samples),
      depthFaceDistanceM: getMeanFaceDistanceM(depthEstimates),
      depthUpAxis: getMeanUpAxis(depthEstimates),
    },
  };
}
