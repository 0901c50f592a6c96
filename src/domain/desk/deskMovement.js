import { getPitchDeg } from "@/domain/pose/pitch";
import { getDotProduct, getVectorLength, projectOntoPlane } from "@/domain/pose/vector";

/** Splits a movement into a level part towards the camera and a part against `upAxis`. */
function getDisplacement(baselinePosition, position, upAxis) {
  if (!baselinePosition || !position) return null;
  const getLevelDistanceM = (point) => getVectorLength(projectOntoPlane(point, upAxis));
  return {
    forwardM: getLevelDistanceM(baselinePosition) - getLevelDistanceM(position),
    dropM: getDotProduct(baselinePosition, upAxis) - getDotProduct(position, upAxis),
  };
}

/** Returns the pitch of `sample` against the calibrated neutral, from depth when both have it. */
export function getPitchOffsetDeg(sample, calibration) {
  const depthUpAxis = calibration.deskReference?.depthUpAxis;
  const pitchDeg =
    sample.depthEstimate && depthUpAxis
      ? getPitchDeg(sample.depthEstimate.forwardAxis, depthUpAxis)
      : getPitchDeg(sample.forwardAxis, calibration.referenceUpAxis);
  return pitchDeg - calibration.neutralPitch;
}

/**
 * Returns how `sample` has moved from `baseline`, from depth when both have it, or null without a
 * baseline. `head` and `shoulders` are `{ forwardM, dropM }`, or null when they were not seen.
 */
export function getMovement(sample, calibration, baseline) {
  const usesDepth = Boolean(sample.depthEstimate && baseline?.depth);
  const estimate = usesDepth ? sample.depthEstimate : sample;
  const reference = usesDepth ? baseline.depth : baseline?.landmarks;
  if (!reference) return null;

  const upAxis = calibration.deskReference?.depthUpAxis ?? calibration.referenceUpAxis;
  return {
    usesDepth,
    distanceChangeM: estimate.faceDistanceM - reference.faceDistanceM,
    distanceRatio: estimate.faceDistanceM / reference.faceDistanceM,
    head: getDisplacement(reference.facePosition, estimate.facePosition, upAxis),
    shoulders: getDisplacement(reference.shoulderPosition, estimate.shoulderPosition, upAxis),
  };
}
