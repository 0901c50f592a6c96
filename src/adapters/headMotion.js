import { requireNativeModule } from "expo";
import { createNanoEvents } from "nanoevents";
import { AppState, Platform } from "react-native";

import { HEAD_MOTION_DECODERS } from "./headMotionDecoders";
import { createHeadMotionFilter } from "./headMotionFilter";

/** Creates the adapter that reads head pitch from earbuds through `modules/head-motion`. */
export function createHeadMotion() {
  const nativeModule = requireNativeModule("HeadMotion");
  const { decodeStatus, decodeReading } = Platform.select(HEAD_MOTION_DECODERS);
  const emitter = createNanoEvents();
  let subscriptions = null;

  function getStatus() {
    return nativeModule.getCapabilities().then(decodeStatus, () => "unsupported");
  }

  function emitError(code) {
    if (subscriptions) emitter.emit("error", code);
  }

  async function checkStatus() {
    const status = await getStatus();
    if (status !== "available") emitError(status);
  }

  function addListeners() {
    const filter = createHeadMotionFilter();
    let isConnected = false;

    function handleMotion(event) {
      const sample = filter.filterReading(decodeReading(event), performance.now());
      if (!sample) return;
      if (!isConnected) emitter.emit("connected");
      isConnected = true;
      emitter.emit("sample", sample);
    }

    function handleDisconnect() {
      filter.endStream();
      if (isConnected) emitter.emit("disconnected");
      isConnected = false;
    }

    return [
      nativeModule.addListener("onHeadMotion", handleMotion),
      nativeModule.addListener("onHeadMotionDisconnect", handleDisconnect),
      nativeModule.addListener("onHeadMotionError", checkStatus),
      // iOS has no callback for its motion prompt, but the app becomes active when it closes.
      AppState.addEventListener("change", (appState) => {
        if (appState === "active") checkStatus();
      }),
    ];
  }

  // The native calls run in order on the main queue, so the last of start() and stop() wins.
  async function start() {
    subscriptions ??= addListeners();
    await nativeModule.start().then(checkStatus, () => emitError("unsupported"));
  }

  async function stop() {
    subscriptions?.forEach((subscription) => subscription.remove());
    subscriptions = null;
    try {
      await nativeModule.stop();
    } catch {
      // It rejects only while the module is being destroyed, which stops the sensor too.
    }
  }

  return { getStatus, start, stop, on: (eventName, listener) => emitter.on(eventName, listener) };
}
