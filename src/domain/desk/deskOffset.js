import { DEG_PER_RAD } from "@/domain/pose/vector";

import { getMovement, getPitchOffsetDeg } from "./deskMovement";

const MAX_USER_DISTANCE_RATIO = 1.6;
const LEAN_RADIUS_M = 0.35;
const MIN_LEAN_M = 0.06;
// Bending at the hips moves the shoulders about 0.7 times as far as the head.
const MIN_CHAIR_SHOULDER_RATIO = 0.8;
const MAX_CHAIR_HEAD_DROP_M = 0.025;
const MIN_SHOULDER_DROP_M = 0.03;
const MIN_SHOULDER_FORWARD_M = 0.05;

function hasChairMoved({ usesDepth, head, shoulders }) {
  if (!usesDepth || !shoulders) return false;
  return (
    shoulders.forwardM >= MIN_CHAIR_SHOULDER_RATIO * head.forwardM &&
    head.dropM < MAX_CHAIR_HEAD_DROP_M
  );
}

function haveShouldersSlumped(shoulders, isChairMove) {
  if (!shoulders) return false;
  if (shoulders.dropM >= MIN_SHOULDER_DROP_M) return true;
  return !isChairMove && shoulders.forwardM >= MIN_SHOULDER_FORWARD_M;
}

/**
 * Returns the unsmoothed `{ offsetDeg, shouldersFlag }` of `sample`, or null when it does not show
 * the user. With a null `baseline` there is no lean rule and no distance limit.
 */
export function measureDeskSample(sample, calibration, baseline) {
  if (sample.faceLost) return null;
  const pitchOffsetDeg = getPitchOffsetDeg(sample, calibration);
  const movement = getMovement(sample, calibration, baseline);
  if (!movement) return { offsetDeg: pitchOffsetDeg, shouldersFlag: false };
  if (movement.distanceRatio > MAX_USER_DISTANCE_RATIO) return null;

  const leanM = -movement.distanceChangeM;
  const isCloser = leanM >= MIN_LEAN_M;
  const isChairMove = isCloser && hasChairMoved(movement);
  const leanDeg = Math.atan(leanM / LEAN_RADIUS_M) * DEG_PER_RAD;
  return {
    offsetDeg: isCloser && !isChairMove ? Math.max(pitchOffsetDeg, leanDeg) : pitchOffsetDeg,
    shouldersFlag: haveShouldersSlumped(movement.shoulders, isChairMove),
  };
}
