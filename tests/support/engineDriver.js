import { createSessionEngine } from "@/domain/session/sessionEngine";

const SAMPLE_INTERVAL_MS = 40;

export const RIGHT_CALIBRATION = {
  mode: "earbud",
  earbudSide: "right",
  neutralPitch: 0,
  noise: 0,
  active: true,
};

/** Drives a session engine at 25 Hz and logs its effects with `atSec` and `isDrifting`. */
export function createEngineDriver({ calibration, rules, ...options } = {}) {
  const engine = createSessionEngine({
    mode: "earbud",
    calibrations: [{ ...RIGHT_CALIBRATION, ...calibration }],
    rules: { thresholdDeg: 12, nudgeDelaySec: 3, limitSec: null, ...rules },
    createdAtMs: 0,
    ...options,
  });
  const effects = [];
  let nowMs = 0;
  let originMs = 0;

  function dispatchEvent(event) {
    const atSec = (nowMs - originMs) / 1000;
    for (const effect of engine.dispatch(event, nowMs)) {
      effects.push({ ...effect, atSec, isDrifting: engine.getState().tracking.openDrift !== null });
    }
  }

  function repeatEvent(durationSec, createEvent) {
    const endMs = nowMs + durationSec * 1000;
    for (; nowMs < endMs; nowMs += SAMPLE_INTERVAL_MS) dispatchEvent(createEvent());
  }

  const listEffects = (type) => effects.filter((effect) => effect.type === type);

  return {
    dispatchEvent,
    listEffects,
    listEffectTimes: (type) => listEffects(type).map((effect) => effect.atSec),
    getState: engine.getState,
    getTracking: () => engine.getState().tracking,
    feedPitch: (pitchDeg, durationSec, earbudSide = "right") =>
      repeatEvent(durationSec, () => ({
        type: "sample",
        sample: { t: nowMs, pitchDeg, earbudSide },
      })),
    feedSilence: (durationSec) => repeatEvent(durationSec, () => ({ type: "tick" })),
    resetTimeOrigin() {
      originMs = nowMs;
    },
  };
}

/** Returns a driver whose session has run upright for 2 s. `atSec` counts from that moment. */
export function createRunningDriver(options) {
  const driver = createEngineDriver(options);
  driver.feedPitch(0, 5);
  driver.resetTimeOrigin();
  return driver;
}
