import { Mutex } from "async-mutex";
import { createNanoEvents } from "nanoevents";
import { AppState } from "react-native";

import { getCameraStatus, requestCameraPermission } from "./cameraAccess";
import { createCameraStream } from "./cameraStream";
import { loadModels } from "./loadModels";

/**
 * Creates the adapter that measures the head through the front camera. Between start() and stop()
 * the camera runs whenever the app is in the foreground.
 */
export function createDepthPose() {
  const emitter = createNanoEvents();
  const mutex = new Mutex();
  let appStateSubscription = null;
  let models = null;
  let stream = null;
  let isStreamStarted = false;
  let errorCode = null;

  function shouldRun() {
    return appStateSubscription !== null && AppState.currentState !== "background";
  }

  function emitSample(sample) {
    if (!shouldRun()) return;
    errorCode = null;
    emitter.emit("sample", sample);
  }

  /** A failing model fails on every frame, so a code is emitted once until a sample arrives. */
  function emitError(code) {
    if (!shouldRun() || code === errorCode) return;
    errorCode = code;
    emitter.emit("error", code);
  }

  async function startStream() {
    errorCode = null;
    const status = await getCameraStatus();
    if (status !== "available") return emitError(status === "noCamera" ? status : "cameraDenied");
    models ??= await loadModels().catch(() => null);
    if (!models) return emitError("modelFailed");
    stream ??= await createCameraStream({ models, onSample: emitSample, onError: emitError });
    if (!shouldRun()) return;
    isStreamStarted = true;
    await stream.start();
  }

  async function stopStream() {
    isStreamStarted = false;
    await stream.stop();
  }

  /** Brings the camera to the requested state; one that has failed is restarted. */
  function updateStream() {
    return mutex
      .runExclusive(async () => {
        if (isStreamStarted && (!shouldRun() || errorCode)) await stopStream();
        if (!isStreamStarted && shouldRun()) await startStream();
      })
      .catch(() => emitError("cameraBusy"));
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    getStatus: getCameraStatus,
    requestPermission: requestCameraPermission,
    start() {
      appStateSubscription ??= AppState.addEventListener("change", updateStream);
      return updateStream();
    },
    stop() {
      appStateSubscription?.remove();
      appStateSubscription = null;
      return updateStream();
    },
  };
}
