import { shallow } from "zustand/vanilla/shallow";

import { DEFAULT_THRESHOLD_DEG } from "@/domain/calibration";

const ACTIVE_PHASES = ["neutralCheck", "running", "paused", "recalibrating"];

/**
 * What screens know about the session. After the active phases, `phase` becomes "ended" while the
 * session is being saved, then "saved" or "saveFailed"; it is "idle" if the session never began.
 */
export const IDLE_VIEW = {
  phase: "idle",
  isActive: false,
  mode: null,
  limitSec: null,
  hasStarted: false,
  isMismatched: false,
  capture: null,
  thresholdDeg: DEFAULT_THRESHOLD_DEG,
  elapsedSec: 0,
  heldTallSec: 0,
  isDrifting: false,
  openDriftStartSec: null,
  driftSpans: [],
  snoozeRemainingMin: 0,
  pauseRemainingSec: null,
  savedSession: null,
};

/** Derives the view from `engineState`. In a steady session it changes once a second. */
export function deriveSessionView(engineState, previousView) {
  const { phase, tracking, capture } = engineState;
  const { openDrift } = tracking;
  const elapsedSec = Math.floor(tracking.elapsedMs / 1000);
  // Derived from whole elapsed seconds, so that both timers tick together.
  const heldTallSec = openDrift ? 0 : elapsedSec - Math.round(tracking.closedDriftMs / 1000);

  return {
    phase,
    isActive: ACTIVE_PHASES.includes(phase),
    hasStarted: engineState.hasStarted,
    isMismatched: engineState.isMismatched,
    capture: shallow(capture, previousView.capture) ? previousView.capture : capture,
    thresholdDeg: engineState.driftStartDeg,
    limitSec: engineState.rules.limitSec,
    elapsedSec,
    heldTallSec: Math.max(heldTallSec, previousView.heldTallSec),
    isDrifting: openDrift !== null,
    openDriftStartSec: openDrift && openDrift.startMs / 1000,
    driftSpans: appendDriftSpans(previousView.driftSpans, tracking.closedDrifts),
    snoozeRemainingMin: Math.ceil(engineState.snoozeRemainingMs / 60_000),
    pauseRemainingSec:
      phase === "paused" ? Math.ceil(engineState.sensorTimeoutRemainingMs / 1000) : null,
  };
}

function appendDriftSpans(driftSpans, closedDrifts) {
  if (driftSpans.length === closedDrifts.length) return driftSpans;
  const newSpans = closedDrifts.slice(driftSpans.length).map(({ startMs, endMs }) => ({
    startOffsetSec: startMs / 1000,
    durationSec: (endMs - startMs) / 1000,
  }));
  return driftSpans.concat(newSpans);
}
