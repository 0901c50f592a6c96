import { Mutex } from "async-mutex";
import { Platform } from "react-native";

import { createForegroundService } from "./foregroundService";
import { createSilentAudioLoop } from "./silentAudioLoop";

/** Time for a locked phone to play the end cue and save the session before the app is suspended. */
const STOP_DELAY_MS = 3000;

/** Creates the adapter that keeps the app running while the phone is locked. */
export function createBackgroundTask() {
  const keepAlive = Platform.OS === "ios" ? createSilentAudioLoop() : createForegroundService();
  const mutex = new Mutex();
  let isRunning = false;
  let stopTimer;

  async function startKeepAlive(notificationText) {
    if (isRunning) return;
    await keepAlive.start(notificationText);
    isRunning = true;
  }

  async function stopKeepAlive() {
    if (!isRunning) return;
    isRunning = false;
    await keepAlive.stop();
  }

  async function start(notificationText) {
    clearTimeout(stopTimer);
    try {
      await mutex.runExclusive(() => startKeepAlive(notificationText));
      return true;
    } catch {
      return false;
    }
  }

  async function stop() {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(() => mutex.runExclusive(stopKeepAlive), STOP_DELAY_MS);
  }

  return { start, stop };
}
