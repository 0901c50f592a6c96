import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import {
  DEFAULT_THRESHOLD_DEG,
  findActiveCalibration,
  getOffsetBounds,
} from "@/domain/calibration";
import { createDriftTracker } from "@/domain/session/driftTracker";
import { createNeutralCapture } from "@/domain/session/neutralCapture";
import { NUDGE_DELAYS_SEC } from "@/domain/session/nudgeSchedule";
import { createOffsetMeter } from "@/domain/session/offsetMeter";
import { setChangedState } from "@/utils/setChangedState";

/** While the flow is open, `step` is "setup", "capture" or "trial". */
const CLOSED_STATE = {
  step: null,
  mode: null,
  capture: null,
  thresholdDeg: DEFAULT_THRESHOLD_DEG,
  isDrifting: false,
};

/** Runs the Calibration screen: sensor set-up, the capture, then a live trial of the threshold. */
export function createCalibrationFlowService({ sensor, calibrations, cues, settings }) {
  const store = createStore(() => CLOSED_STATE);
  const offsetStore = createStore(() => 0);
  let capture = null;
  let trial = null;

  function handleSample(sample, nowMs) {
    if (trial) {
      trackTrialSample(sample);
    } else if (capture) {
      capture.handleSample(sample, nowMs);
      publishCapture();
    }
  }

  function handleTick(nowMs) {
    if (!capture) return;
    capture.handleTick(nowMs);
    publishCapture();
  }

  function publishCapture() {
    const captureState = capture.getState();
    if (captureState.stage === "done") {
      startTrial(captureState);
    } else if (!shallow(captureState, store.getState().capture)) {
      if (captureState.stage === "failed") cues.playStatus("pause");
      store.setState({ step: "capture", capture: captureState });
    }
  }

  function startTrial({ neutral, samples }) {
    const meter = createOffsetMeter(neutral.mode, [{ ...neutral, active: true }]);
    meter.setBaseline(samples);
    capture = null;
    trial = { neutral, meter, tracker: createDriftTracker() };
    cues.playCaptured();
    store.setState({ step: "trial", capture: null });
  }

  function trackTrialSample(sample) {
    const measurement = trial.meter.measureAgainstBaseline(sample);
    if (!measurement) return;
    const { thresholdDeg } = store.getState();
    const bounds = getOffsetBounds({ noise: trial.neutral.noise, thresholdDeg });
    const rules = { ...bounds, nudgeDelaySec: NUDGE_DELAYS_SEC[0] };
    for (const effect of trial.tracker.addMeasurement(measurement, rules)) {
      if (effect.type === "nudge") cues.playNudge(effect);
      else cues.stopNudge();
    }
    const { smoothedOffsetDeg, openDrift } = trial.tracker.getState();
    offsetStore.setState(smoothedOffsetDeg);
    setChangedState(store, { isDrifting: openDrift !== null });
  }

  function returnToSetup() {
    if (trial) cues.stopNudge();
    capture = null;
    trial = null;
    offsetStore.setState(0);
    store.setState({ step: "setup", capture: null, isDrifting: false });
  }

  function open(mode) {
    const activeCalibration = findActiveCalibration(calibrations.store.getState().current, mode);
    const thresholdDeg = activeCalibration?.thresholdDeg ?? DEFAULT_THRESHOLD_DEG;
    returnToSetup();
    store.setState({ mode, thresholdDeg });
    sensor.open(mode, { onSample: handleSample, onTick: handleTick });
  }

  function close() {
    if (store.getState().step === null) return;
    returnToSetup();
    sensor.close();
    store.setState(CLOSED_STATE);
  }

  function startCapture() {
    capture = createNeutralCapture(store.getState().mode, performance.now());
    publishCapture();
  }

  /** Stores the calibration on trial. Returns false if it is already stored. */
  function save() {
    if (!trial) return false;
    const { neutral } = trial;
    trial = null;
    cues.stopNudge();
    calibrations.save({ ...neutral, thresholdDeg: store.getState().thresholdDeg });
    settings.update({ defaultMode: neutral.mode });
    return true;
  }

  const setThreshold = (thresholdDeg) => store.setState({ thresholdDeg });

  return { store, offsetStore, open, close, startCapture, returnToSetup, setThreshold, save };
}
