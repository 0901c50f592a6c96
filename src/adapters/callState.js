import { requireNativeModule } from "expo";
import { createNanoEvents } from "nanoevents";
import { Platform } from "react-native";

// AudioManager: MODE_IN_CALL, MODE_IN_COMMUNICATION, MODE_CALL_REDIRECT and
// MODE_COMMUNICATION_REDIRECT. Ringing is 1 and call screening is 4.
const CONNECTED_AUDIO_MODES = [2, 3, 5, 6];

const CALL_DECODERS = {
  ios: ({ callId, hasConnected, hasEnded }) => ({ callId, isConnected: hasConnected && !hasEnded }),
  // Android has one audio mode for all calls.
  android: ({ audioMode }) => ({
    callId: "all",
    isConnected: CONNECTED_AUDIO_MODES.includes(audioMode),
  }),
};

/** Creates the adapter that emits `callConnected` once for each call that connects. */
export function createCallState() {
  const decodeCall = Platform.select(CALL_DECODERS);
  const emitter = createNanoEvents();
  const connectedCallIds = new Set();

  // Listening from launch keeps a change to a call that predates a session from ending it.
  requireNativeModule("CallState").addListener("onCallChange", (event) => {
    const { callId, isConnected } = decodeCall(event);
    if (!isConnected) {
      connectedCallIds.delete(callId);
    } else if (!connectedCallIds.has(callId)) {
      connectedCallIds.add(callId);
      emitter.emit("callConnected");
    }
  });

  return { on: (eventName, listener) => emitter.on(eventName, listener) };
}
