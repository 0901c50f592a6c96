import { DEFAULT_THRESHOLD_DEG } from "@/domain/calibration";
import { getLocalDate } from "@/domain/localDate";
import { getCueVolume } from "@/domain/session/nudgeSchedule";
import { createSessionEngine } from "@/domain/session/sessionEngine";
import { createSessionRecord } from "@/domain/session/sessionRecord";
import { DEFAULT_SETTINGS } from "@/repositories/settingsRepository";

const CALIBRATION = {
  id: "replay",
  mode: "earbud",
  neutralPitch: 0,
  noise: 0,
  active: true,
};

/**
 * Runs `samples` through the session engine, then stops it as the user would. A cue's `atSec`
 * counts from the first usable sample, and `startedAt` reads that sample's `t` as Unix time.
 */
export function replaySamples(sessionId, samples) {
  const firstSample = samples.find(({ pitchDeg }) => Number.isFinite(pitchDeg));
  if (!firstSample) throw new Error("expected at least one row with a finite t and pitchDeg");

  const engine = createSessionEngine({
    mode: CALIBRATION.mode,
    calibrations: [CALIBRATION],
    rules: {
      thresholdDeg: DEFAULT_THRESHOLD_DEG,
      nudgeDelaySec: DEFAULT_SETTINGS.nudgeDelaySec,
      limitSec: null,
    },
    createdAtMs: firstSample.t,
    hasNeutralCheck: false,
  });
  const cues = [];
  let nowMs = firstSample.t;
  let endReason = null;

  function dispatchEvent(event) {
    for (const effect of engine.dispatch(event, nowMs)) {
      if (effect.type === "ended") endReason = effect.endReason;
      if (effect.type === "nudge") {
        const volume = getCueVolume(DEFAULT_SETTINGS.volume, effect.isFirm);
        cues.push({ atSec: Math.round(nowMs - firstSample.t) / 1000, volume });
      }
    }
  }

  for (const sample of samples) {
    nowMs = Math.max(nowMs, sample.t);
    dispatchEvent({ type: "sample", sample });
  }
  dispatchEvent({ type: "stop", endReason: "user" });

  const { tracking, spanMs } = engine.getState();
  const checkpoint = {
    id: sessionId,
    mode: CALIBRATION.mode,
    calibrationId: CALIBRATION.id,
    startedAt: new Date(firstSample.t).toISOString(),
    localDate: getLocalDate(firstSample.t),
    elapsedMs: tracking.elapsedMs,
    spanMs,
    endReason,
  };
  return { ...createSessionRecord(checkpoint, tracking.closedDrifts), cues };
}
