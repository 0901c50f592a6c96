import { createStore } from "zustand/vanilla";

import { findActiveCalibration, selectCalibration } from "@/domain/calibration";
import { createSessionEngine } from "@/domain/session/sessionEngine";
import { setChangedState } from "@/utils/setChangedState";

import { createSessionRecorder } from "./sessionRecorder";
import { getSessionRules, onSessionRulesChange } from "./sessionRules";
import { deriveSessionView, IDLE_VIEW } from "./sessionView";

/** Runs a session outside React, so that it continues while the phone is locked. */
export function createSessionService(dependencies) {
  const { adapters, allowance, calibrationFlow, calibrations, cues, locale, notices, sensor } =
    dependencies;
  const recorder = createSessionRecorder(dependencies);
  const store = createStore(() => IDLE_VIEW);
  const offsetStore = createStore(() => 0);
  let engine = null;
  let recording = null;
  let endReason = null;
  let savePromise = Promise.resolve();

  const effectHandlers = {
    nudge: cues.playNudge,
    stopNudge: cues.stopNudge,
    captured({ calibration }) {
      calibrations.save(calibration);
      cues.playCaptured();
    },
    started({ earbudSide }) {
      const { mode } = store.getState();
      const { id } = selectCalibration(calibrations.store.getState().current, mode, earbudSide);
      recording = recorder.startRecording({ mode, calibrationId: id });
      playStartCue();
    },
    resumed: playStartCue,
    paused() {
      recording.writeCheckpoint(engine.getState());
      cues.playStatus("pause");
    },
    cancelled(effect) {
      releaseResources();
      if (effect.endReason === "user") return;
      cues.playStatus("end");
      notices.show("session.notStarted");
    },
    ended(effect) {
      cues.playStatus("end");
      endReason = effect.endReason;
      sensor.close();
      savePromise = saveSession();
    },
  };

  function playStartCue() {
    // After a capture, the capture's own sound marks the start.
    if (store.getState().phase !== "recalibrating") cues.playStatus("start");
  }

  function dispatch(event, nowMs = performance.now()) {
    if (!store.getState().isActive) return;
    for (const effect of engine.dispatch(event, nowMs)) effectHandlers[effect.type](effect);

    const engineState = engine.getState();
    if (engineState.phase === "running") recording.recordProgress(engineState);
    publishView(engineState);
  }

  function publishView(engineState) {
    if (engineState.phase === "ended" && !engineState.hasStarted) {
      store.setState(IDLE_VIEW);
      return;
    }
    const previousView = store.getState();
    const view = deriveSessionView(engineState, previousView);
    if (view.capture?.stage === "failed" && view.capture !== previousView.capture) {
      cues.playStatus("pause");
    }
    offsetStore.setState(engineState.offsetDeg);
    setChangedState(store, view);
  }

  function releaseResources() {
    sensor.close();
    adapters.backgroundTask.stop();
  }

  async function saveSession() {
    try {
      const savedSession = await recording.saveSession(engine.getState(), endReason);
      store.setState({ phase: "saved", savedSession });
    } catch {
      store.setState({ phase: "saveFailed" });
    }
    // The background task outlasts the save, or a locked phone could suspend the app during it.
    adapters.backgroundTask.stop();
  }

  async function startBackgroundTask() {
    const { t } = locale.i18n;
    const hasStarted = await adapters.backgroundTask.start({
      title: t("session.notification.title"),
      body: t("session.notification.body"),
      channelName: t("session.notification.channel"),
    });
    if (!hasStarted) notices.show("session.backgroundRefused", { tone: "warning" });
  }

  /** Starts the neutral check, and returns whether it did. */
  function start(mode) {
    const { current } = calibrations.store.getState();
    const { isActive, phase } = store.getState();
    if (isActive || phase === "ended") return false;
    if (!allowance.store.getState().canStart || !findActiveCalibration(current, mode)) return false;

    engine = createSessionEngine({
      mode,
      calibrations: current,
      rules: getSessionRules(dependencies, mode),
      createdAtMs: performance.now(),
    });
    const view = deriveSessionView(engine.getState(), IDLE_VIEW);
    store.setState({ ...IDLE_VIEW, ...view, mode });
    offsetStore.setState(0);

    calibrationFlow.close();
    sensor.open(mode, {
      onSample: (sample, nowMs) => dispatch({ type: "sample", sample }, nowMs),
      onTick: (nowMs) => dispatch({ type: "tick" }, nowMs),
    });
    if (mode === "earbud") startBackgroundTask();
    return true;
  }

  /** Ends the session, if there is one, and resolves once its save has been attempted. */
  function stop() {
    dispatch({ type: "stop", endReason: "user" });
    return savePromise;
  }

  async function recoverSessions() {
    try {
      const sessions = await recorder.recoverSessions();
      if (sessions.length > 0) notices.show("session.recovered");
    } catch {
      // The checkpoint stays for the next launch.
      notices.show("storage.readFailed", { tone: "error" });
    }
  }

  onSessionRulesChange(dependencies, store, (changes) => engine.updateRules(changes));
  adapters.callState.on("callConnected", () =>
    dispatch({ type: "stop", endReason: "interrupted" }),
  );

  return {
    store,
    offsetStore,
    start,
    stop,
    recoverSessions,
    retrySave: saveSession,
    onSaved: recorder.onSaved,
    startAnyway: () => dispatch({ type: "startAnyway" }),
    recalibrate: () => dispatch({ type: "recalibrate" }),
    cancelRecalibration: () => dispatch({ type: "cancelRecalibration" }),
    snooze: () => dispatch({ type: "snooze" }),
    cancelSnooze: () => dispatch({ type: "cancelSnooze" }),
  };
}
