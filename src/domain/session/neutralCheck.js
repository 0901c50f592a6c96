import { getSmoothedOffsetDeg, slideWindow } from "./sampleWindow";

const LEAD_IN_MS = 2000;
const MATCH_DURATION_MS = 1000;
const MISMATCH_AFTER_MS = 5000;

/** Decides whether the user sits at the saved neutral. Its timers start at the first sample. */
export function createNeutralCheck() {
  let recentMeasurements = [];
  let firstSampleMs = null;
  let matchingSinceMs = null;

  /** Returns the smoothed offset and a status: "checking", "matched" or "mismatched". */
  function addMeasurement(measurement, { neutralToleranceDeg }) {
    const { t } = measurement;
    firstSampleMs ??= t;
    recentMeasurements = slideWindow(recentMeasurements, measurement);
    const offsetDeg = getSmoothedOffsetDeg(recentMeasurements);

    const followsGap = recentMeasurements.length === 1;
    const isMatching =
      !followsGap && t - firstSampleMs >= LEAD_IN_MS && Math.abs(offsetDeg) <= neutralToleranceDeg;
    matchingSinceMs = isMatching ? (matchingSinceMs ?? t) : null;

    if (isMatching && t - matchingSinceMs >= MATCH_DURATION_MS) {
      return { status: "matched", offsetDeg };
    }
    const status = t - firstSampleMs >= MISMATCH_AFTER_MS ? "mismatched" : "checking";
    return { status, offsetDeg };
  }

  return { addMeasurement };
}
