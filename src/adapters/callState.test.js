import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createCallState } from "./callState";
import { createNativeModuleMock } from "../../tests/support/createNativeModuleMock";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const NATIVE_EVENTS = Platform.select({
  ios: {
    ringing: { callId: "A", hasConnected: false, hasEnded: false },
    declined: { callId: "A", hasConnected: false, hasEnded: true },
    connected: { callId: "A", hasConnected: true, hasEnded: false },
    voipConnected: { callId: "B", hasConnected: true, hasEnded: false },
    ended: { callId: "A", hasConnected: true, hasEnded: true },
  },
  android: {
    ringing: { audioMode: 1 },
    declined: { audioMode: 0 },
    connected: { audioMode: 2 },
    voipConnected: { audioMode: 3 },
    ended: { audioMode: 0 },
  },
});

let nativeModule;
let callState;
let listener;

function emitChanges(...names) {
  names.forEach((name) => nativeModule.emit("onCallChange", NATIVE_EVENTS[name]));
}

beforeEach(() => {
  nativeModule = createNativeModuleMock();
  requireNativeModule.mockReturnValue(nativeModule);
  callState = createCallState();
  listener = jest.fn();
});

test.each([
  ["nothing for a declined call", ["ringing", "declined"], 0],
  ["nothing for the end of a call that predates the launch", ["ended"], 0],
  ["once for an answered call", ["ringing", "connected", "ended"], 1],
  ["once for a call that changes while connected", ["connected", "connected"], 1],
  ["again for a later internet call", ["connected", "ended", "voipConnected"], 2],
])("emits %s", (_name, changes, expectedCount) => {
  callState.on("callConnected", listener);

  emitChanges(...changes);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("emits nothing for a change to a call that predates the subscription", () => {
  emitChanges("connected");
  callState.on("callConnected", listener);

  emitChanges("connected");

  expect(listener).not.toHaveBeenCalled();
});

test("emits nothing after unsubscribing", () => {
  const unsubscribe = callState.on("callConnected", listener);

  unsubscribe();
  emitChanges("connected");

  expect(listener).not.toHaveBeenCalled();
});
