import { DRIFT_ONSET_MS, getFirstCue, getNextCue } from "./nudgeSchedule";
import { getSmoothedOffsetDeg, slideWindow } from "./sampleWindow";

/** A gap between samples up to this long is credited to the state before it. */
export const MAX_CREDITED_GAP_MS = 10_000;

/**
 * Turns measurements `{ t, offsetDeg, shouldersFlag }` into measured time, drifts and nudges.
 * Methods return a list of effects. Drift times are on the measured time line, `elapsedMs`.
 */
export function createDriftTracker() {
  const closedDrifts = [];
  let closedDriftMs = 0;
  let openDrift = null;
  let nextCue = null;
  let recentMeasurements = [];
  let smoothedOffsetDeg = 0;
  let aboveSinceMs = null;
  let elapsedMs = 0;

  /** `rules` is `{ driftStartDeg, driftEndDeg, nudgeDelaySec, limitMs }`. */
  function addMeasurement(measurement, rules) {
    const { driftEndDeg, limitMs = Infinity } = rules;
    const gapMs = measurement.t - (recentMeasurements.at(-1) ?? measurement).t;
    if (gapMs > MAX_CREDITED_GAP_MS) {
      return [...interrupt(), ...addMeasurement(measurement, rules)];
    }

    elapsedMs = Math.min(elapsedMs + gapMs, limitMs);
    if (elapsedMs === limitMs) return [];

    recentMeasurements = slideWindow(recentMeasurements, measurement);
    smoothedOffsetDeg = getSmoothedOffsetDeg(recentMeasurements);

    if (!openDrift) detectDriftStart(rules);
    if (!openDrift) return [];
    if (smoothedOffsetDeg < driftEndDeg) return closeDrift();

    openDrift.peakOffsetDeg = Math.max(openDrift.peakOffsetDeg, smoothedOffsetDeg);
    openDrift.shouldersFlag ||= measurement.shouldersFlag;
    return takeDueCue();
  }

  function detectDriftStart({ driftStartDeg, nudgeDelaySec }) {
    if (smoothedOffsetDeg <= driftStartDeg) {
      aboveSinceMs = null;
      return;
    }
    aboveSinceMs ??= elapsedMs;
    if (elapsedMs - aboveSinceMs >= DRIFT_ONSET_MS) {
      openDrift = { startMs: elapsedMs, peakOffsetDeg: smoothedOffsetDeg, shouldersFlag: false };
      nextCue = getFirstCue(nudgeDelaySec);
    }
  }

  function takeDueCue() {
    const driftAgeMs = elapsedMs - openDrift.startMs;
    if (driftAgeMs < nextCue.atMs) return [];
    const { isFirm } = nextCue;
    nextCue = getNextCue(driftAgeMs);
    return [{ type: "nudge", isFirm }];
  }

  function closeDrift() {
    aboveSinceMs = null;
    if (!openDrift) return [];
    closedDrifts.push({ ...openDrift, endMs: elapsedMs });
    closedDriftMs += elapsedMs - openDrift.startMs;
    openDrift = null;
    return [{ type: "stopNudge" }];
  }

  /** Closes an open drift at the last measurement. The time until the next is not credited. */
  function interrupt() {
    recentMeasurements = [];
    return closeDrift();
  }

  /** `closedDrifts` is the tracker's own array, so that the cost does not grow with its length. */
  function getState() {
    return {
      elapsedMs,
      smoothedOffsetDeg,
      closedDrifts,
      closedDriftMs,
      openDrift: openDrift && { ...openDrift, endMs: elapsedMs },
    };
  }

  return { addMeasurement, interrupt, getState };
}
