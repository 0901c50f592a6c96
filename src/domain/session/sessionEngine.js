import { activateCalibration, getOffsetBounds } from "@/domain/calibration";

import { createDriftTracker, MAX_CREDITED_GAP_MS } from "./driftTracker";
import { createNeutralCapture } from "./neutralCapture";
import { createNeutralCheck } from "./neutralCheck";
import { createOffsetMeter } from "./offsetMeter";
import { slideWindow } from "./sampleWindow";

const SENSOR_TIMEOUT_MS = 60_000;
const PROMPT_TIMEOUT_MS = 60_000;
const START_TIMEOUT_MS = 180_000;
const SNOOZE_DURATION_MS = 300_000;

/**
 * The state machine of one session. Its phase is "neutralCheck", "running", "paused",
 * "recalibrating" or "ended".
 *
 * `dispatch(event, nowMs)` returns the effects to perform. `nowMs` is a monotonic clock that only
 * detects silence and times prompts; measured time comes from the samples' own timestamps.
 * `rules` is `{ thresholdDeg, nudgeDelaySec, limitSec }`, and can change during the session.
 */
export function createSessionEngine(options) {
  const { mode, createdAtMs, hasNeutralCheck = true } = options;
  const tracker = createDriftTracker();

  let { calibrations, rules } = options;
  let meter = createOffsetMeter(mode, calibrations);
  let nowMs = createdAtMs;
  let startedAtMs = null;
  let lastSampleAtMs = createdAtMs;
  let lastTrackedAtMs = createdAtMs;
  let lastTimestampMs = -Infinity;
  let snoozeEndMs = -Infinity;
  let phase = createNeutralCheckPhase();

  function getBounds() {
    const { noise } = meter.getCalibration();
    return getOffsetBounds({ thresholdDeg: rules.thresholdDeg, noise });
  }

  function getPromptDeadlineMs() {
    return nowMs + (startedAtMs === null ? START_TIMEOUT_MS : PROMPT_TIMEOUT_MS);
  }

  function createNeutralCheckPhase() {
    const check = createNeutralCheck();
    return { name: "neutralCheck", check, samples: [], deadlineMs: getPromptDeadlineMs() };
  }

  function handleSample(sample) {
    const hasValue = sample.faceLost || Number.isFinite(sample.pitchDeg);
    if (!hasValue || !Number.isFinite(sample.t) || sample.t <= lastTimestampMs) return [];
    lastTimestampMs = sample.t;

    if (phase.name === "running") return trackSample(sample);
    if (phase.name === "neutralCheck") return checkSample(sample);
    if (phase.name === "recalibrating") return captureSample(sample);
    return resumeWithSample(sample);
  }

  function trackSample(sample) {
    const measurement = meter.measureAgainstBaseline(sample);
    if (!measurement) return [];
    lastSampleAtMs = nowMs;
    lastTrackedAtMs = nowMs;
    const limitMs = (rules.limitSec ?? Infinity) * 1000;
    const effects = tracker.addMeasurement(measurement, { ...rules, ...getBounds(), limitMs });
    if (tracker.getState().elapsedMs === limitMs) return endSession("limit");
    return nowMs < snoozeEndMs ? effects.filter(({ type }) => type !== "nudge") : effects;
  }

  function checkSample(sample) {
    const measurement = meter.measureAgainstSaved(sample);
    if (!measurement) return [];
    lastSampleAtMs = nowMs;
    phase.samples = slideWindow(phase.samples, sample);
    phase.result = phase.check.addMeasurement(measurement, getBounds());
    const canStart = phase.result.status === "matched" || !hasNeutralCheck;
    return canStart ? startTracking(phase.samples) : [];
  }

  function captureSample(sample) {
    if (!sample.faceLost) lastSampleAtMs = nowMs;
    phase.capture.handleSample(sample, nowMs);
    const { stage, neutral, samples } = phase.capture.getState();
    if (stage !== "done") return [];

    const calibration = { ...neutral, thresholdDeg: rules.thresholdDeg };
    calibrations = activateCalibration(calibrations, calibration);
    meter = createOffsetMeter(mode, calibrations);
    return [{ type: "captured", calibration }, ...startTracking(samples)];
  }

  function resumeWithSample(sample) {
    // An earbud that comes back was probably reinserted at another angle.
    if (mode === "earbud") {
      phase = createNeutralCheckPhase();
      return checkSample(sample);
    }
    if (!meter.measureAgainstBaseline(sample)) return [];
    phase = { name: "running" };
    return [{ type: "resumed" }, ...trackSample(sample)];
  }

  function startTracking(baselineSamples) {
    const sample = baselineSamples.at(-1);
    const type = startedAtMs === null ? "started" : "resumed";
    startedAtMs ??= nowMs;
    meter.setBaseline(baselineSamples);
    phase = { name: "running" };
    return [{ type, earbudSide: sample.earbudSide }, ...trackSample(sample)];
  }

  function startRecalibration() {
    phase = {
      name: "recalibrating",
      capture: createNeutralCapture(mode, nowMs),
      previousPhaseName: phase.previousPhaseName ?? phase.name,
      deadlineMs: getPromptDeadlineMs(),
    };
    return tracker.interrupt();
  }

  function cancelRecalibration() {
    const name = phase.previousPhaseName;
    phase = name === "neutralCheck" ? createNeutralCheckPhase() : { name };
    return [];
  }

  function endSession(endReason) {
    phase = { name: "ended" };
    const type = startedAtMs === null ? "cancelled" : "ended";
    return [...tracker.interrupt(), { type, endReason }];
  }

  function checkTimeouts() {
    const silenceMs = nowMs - lastSampleAtMs;
    if (startedAtMs !== null && silenceMs >= SENSOR_TIMEOUT_MS) return endSession("sensorLost");
    if ((phase.previousPhaseName ?? phase.name) === "running" && silenceMs > MAX_CREDITED_GAP_MS) {
      phase = { name: "paused" };
      return [...tracker.interrupt(), { type: "paused" }];
    }
    if (phase.name === "neutralCheck" && nowMs >= phase.deadlineMs) return endSession("sensorLost");
    if (phase.name === "recalibrating" && nowMs >= phase.deadlineMs) return cancelRecalibration();
    return [];
  }

  function handleEvent(event) {
    switch (event.type) {
      case "sample":
        return handleSample(event.sample);
      case "tick":
        phase.capture?.handleTick(nowMs);
        return [];
      case "startAnyway":
        return phase.result ? startTracking(phase.samples) : [];
      case "recalibrate":
        return startRecalibration();
      case "cancelRecalibration":
        return phase.name === "recalibrating" ? cancelRecalibration() : [];
      case "snooze":
        snoozeEndMs = nowMs + SNOOZE_DURATION_MS;
        return [{ type: "stopNudge" }];
      case "cancelSnooze":
        snoozeEndMs = -Infinity;
        return [];
      case "stop":
        return endSession(event.endReason);
      default:
        throw new Error(`Unknown session event type: ${event.type}`);
    }
  }

  function dispatch(event, eventAtMs) {
    if (phase.name === "ended") return [];
    nowMs = eventAtMs;
    // Timeouts come first, because a suspended app gets no tick before its next event.
    const timeoutEffects = checkTimeouts();
    return phase.name === "ended" ? timeoutEffects : [...timeoutEffects, ...handleEvent(event)];
  }

  function getState() {
    const tracking = tracker.getState();
    return {
      phase: phase.name,
      tracking,
      hasStarted: startedAtMs !== null,
      isMismatched: phase.result?.status === "mismatched",
      capture: phase.capture?.getState() ?? null,
      rules,
      driftStartDeg: getBounds().driftStartDeg,
      offsetDeg: phase.result?.offsetDeg ?? tracking.smoothedOffsetDeg,
      /** Real time from the start to the last tracked sample, pauses included. */
      spanMs: lastTrackedAtMs - (startedAtMs ?? lastTrackedAtMs),
      snoozeRemainingMs: Math.max(0, snoozeEndMs - nowMs),
      sensorTimeoutRemainingMs: lastSampleAtMs + SENSOR_TIMEOUT_MS - nowMs,
    };
  }

  function updateRules(changes) {
    rules = { ...rules, ...changes };
  }

  return { dispatch, updateRules, getState };
}
