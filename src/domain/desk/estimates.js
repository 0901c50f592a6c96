// A sample with a face is itself the landmark estimate: `{ upAxis, forwardAxis, facePosition,
// faceDistanceM, shoulderPosition }`. Its `depthEstimate` has the same fields, or is null. The two
// estimators have different biases, so each is compared only with its own reference.

import { getMean } from "@/utils/statistics";

export function getDepthEstimates(samples) {
  return samples.map((sample) => sample.depthEstimate).filter(Boolean);
}

/** Returns the mean `faceDistanceM` of `estimates`, or null when there are none. */
export function getMeanFaceDistanceM(estimates) {
  if (estimates.length === 0) return null;
  return getMean(estimates.map((estimate) => estimate.faceDistanceM));
}
