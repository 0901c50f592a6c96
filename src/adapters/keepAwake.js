import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "session";

// Android rejects both calls once its activity is destroyed, when no window is left to keep on.
function ignoreMissingActivity() {}

/** Creates the adapter that keeps the screen on. */
export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(TAG).catch(ignoreMissingActivity),
    deactivate: () => deactivateKeepAwake(TAG).catch(ignoreMissingActivity),
  };
}
