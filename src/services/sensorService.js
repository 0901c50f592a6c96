import { createStore } from "zustand/vanilla";

import { setChangedState } from "@/utils/setChangedState";

const TICK_INTERVAL_MS = 250;
const SILENCE_TIMEOUT_MS = 2000;

/**
 * - `issue`: why the sensor cannot run (an adapter's status or error code), or null.
 * - `signal`: "connecting", "receiving" or "silent". Only arriving samples count as connected.
 */
const CLOSED_STATE = { issue: null, signal: "connecting", hint: null, shouldersDetected: false };

/** Runs one sensor at a time, for a calibration or a session, and reports its condition. */
export function createSensorService({ adapters }) {
  const store = createStore(() => ({ ...CLOSED_STATE, isEarbudSupported: true }));
  let connection = null;

  function setIssue(issue) {
    store.setState(issue === "unsupported" ? { issue, isEarbudSupported: false } : { issue });
  }

  function handleSample(sample) {
    const nowMs = performance.now();
    if (!sample.faceLost) connection.lastSampleAtMs = nowMs;
    setChangedState(store, {
      issue: null,
      signal: sample.faceLost ? store.getState().signal : "receiving",
      hint: sample.hint ?? null,
      shouldersDetected: sample.shouldersDetected ?? false,
    });
    connection.onSample(sample, nowMs);
  }

  function handleTick() {
    const nowMs = performance.now();
    if (nowMs - connection.lastSampleAtMs >= SILENCE_TIMEOUT_MS) {
      setChangedState(store, { signal: "silent", shouldersDetected: false });
    }
    connection.onTick(nowMs);
  }

  async function startSensor() {
    const startedConnection = connection;
    const status = await startedConnection.sensor.getStatus();
    if (connection !== startedConnection) return;
    if (status !== "available") {
      setIssue(status);
      return;
    }
    connection.lastSampleAtMs = performance.now();
    store.setState(CLOSED_STATE);
    if (connection.mode === "camera") adapters.keepAwake.activate();
    connection.sensor.start();
  }

  /** Calls `onSample(sample, nowMs)` and `onTick(nowMs)`, on a monotonic clock, until `close`. */
  function open(mode, { onSample, onTick }) {
    close();
    const sensor = mode === "camera" ? adapters.depthPose : adapters.headMotion;
    connection = {
      mode,
      sensor,
      onSample,
      onTick,
      lastSampleAtMs: performance.now(),
      tickTimer: setInterval(handleTick, TICK_INTERVAL_MS),
      subscriptions: [sensor.on("sample", handleSample), sensor.on("error", setIssue)],
    };
    startSensor();
  }

  function close() {
    if (!connection) return;
    clearInterval(connection.tickTimer);
    connection.subscriptions.forEach((unsubscribe) => unsubscribe());
    connection.sensor.stop();
    if (connection.mode === "camera") adapters.keepAwake.deactivate();
    connection = null;
    store.setState(CLOSED_STATE);
  }

  function retryStart() {
    if (!connection || !store.getState().issue) return;
    connection.sensor.stop();
    startSensor();
  }

  async function requestCameraPermission() {
    await adapters.depthPose.requestPermission();
    retryStart();
  }

  async function refreshEarbudSupport() {
    const status = await adapters.headMotion.getStatus();
    store.setState({ isEarbudSupported: status !== "unsupported" });
  }

  // The user may have granted a permission or paired earbuds in the system settings.
  adapters.appState.on("foreground", () => {
    refreshEarbudSupport();
    retryStart();
  });

  return { store, load: refreshEarbudSupport, open, close, retryStart, requestCameraPermission };
}
