import { requireNativeModule } from "expo";
import { AppState, Platform } from "react-native";

import { createHeadMotion } from "./headMotion";
import { createNativeModuleMock } from "../../tests/support/createNativeModuleMock";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const PITCH_RAD = -Math.PI / 12;

// The raw values of modules/head-motion for a chin that is lowered by 15°.
const { supported, unsupported, refused, refusalCode, createMotionEvent } = Platform.select({
  ios: {
    supported: { isDeviceMotionAvailable: true, authorizationStatus: 0 },
    unsupported: { isDeviceMotionAvailable: false, authorizationStatus: 0 },
    refused: { isDeviceMotionAvailable: true, authorizationStatus: 2 },
    refusalCode: "motionDenied",
    createMotionEvent: (timeSec) => ({
      timestampSec: timeSec,
      pitchRad: PITCH_RAD,
      sensorLocation: 0,
    }),
  },
  android: {
    supported: { hasSeenHeadTracker: true },
    unsupported: { hasSeenHeadTracker: false },
    refused: { hasSeenHeadTracker: false },
    refusalCode: "unsupported",
    createMotionEvent: (timeSec) => ({
      timestampNs: timeSec * 1e9,
      rotationVectorRad: [PITCH_RAD, 0, 0],
    }),
  },
});

let nativeModule;
let headMotion;
let events;

function emitMotion(...timesSec) {
  timesSec.forEach((timeSec) => nativeModule.emit("onHeadMotion", createMotionEvent(timeSec)));
}

function getEventNames() {
  return events.map(([eventName]) => eventName);
}

beforeEach(() => {
  nativeModule = createNativeModuleMock({
    getCapabilities: jest.fn(async () => supported),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  });
  requireNativeModule.mockReturnValue(nativeModule);
  headMotion = createHeadMotion();
  events = [];
  for (const eventName of ["sample", "connected", "disconnected", "error"]) {
    headMotion.on(eventName, (payload) => events.push([eventName, payload]));
  }
});

describe("status", () => {
  test("is available on a phone that shares earbud motion", async () => {
    expect(await headMotion.getStatus()).toBe("available");
  });

  test("is unsupported on a phone that does not", async () => {
    nativeModule.getCapabilities.mockResolvedValue(unsupported);

    expect(await headMotion.getStatus()).toBe("unsupported");
  });
});

describe("streaming", () => {
  beforeEach(() => headMotion.start());

  test("emits milliseconds, and degrees that are positive for a lowered chin", () => {
    emitMotion(100, 100.5);

    expect(events.at(-1)).toEqual([
      "sample",
      { t: 500, pitchDeg: expect.closeTo(15), earbudSide: null },
    ]);
  });

  test("emits connected once, before the first sample", () => {
    emitMotion(100, 100.5, 101);

    expect(getEventNames()).toEqual(["connected", "sample", "sample"]);
  });

  test("reports a disconnection and the reconnection after it", () => {
    emitMotion(100, 100.5);
    nativeModule.emit("onHeadMotionDisconnect");
    emitMotion(101, 101.5);

    expect(getEventNames()).toEqual(["connected", "sample", "disconnected", "connected", "sample"]);
  });

  test("reports no disconnection for earbuds that never sent a sample", () => {
    nativeModule.emit("onHeadMotionDisconnect");

    expect(events).toEqual([]);
  });

  test("emits each sample once after a repeated start", async () => {
    await headMotion.start();
    emitMotion(100, 100.5);

    expect(getEventNames()).toEqual(["connected", "sample"]);
  });

  test("keeps streaming when start follows an unfinished stop", async () => {
    await Promise.all([headMotion.stop(), headMotion.start()]);
    emitMotion(100, 100.5);

    expect(getEventNames()).toEqual(["connected", "sample"]);
  });

  test("stops the native sensor", async () => {
    await headMotion.stop();

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test("ignores native events that arrive after stop", async () => {
    await headMotion.stop();
    emitMotion(100, 100.5);

    expect(events).toEqual([]);
  });
});

describe("errors", () => {
  test("emits unsupported when started on a phone without earbud motion", async () => {
    nativeModule.getCapabilities.mockResolvedValue(unsupported);

    await headMotion.start();

    expect(events).toEqual([["error", "unsupported"]]);
  });

  test("emits unsupported instead of rejecting when the native start fails", async () => {
    nativeModule.start.mockRejectedValue(new Error("Sensor service unavailable"));

    await headMotion.start();

    expect(events).toEqual([["error", "unsupported"]]);
  });

  test("emits the refusal behind a native error", async () => {
    await headMotion.start();
    nativeModule.getCapabilities.mockResolvedValue(refused);

    nativeModule.emit("onHeadMotionError");
    await jest.runAllTimersAsync();

    expect(events).toEqual([["error", refusalCode]]);
  });

  test("emits a refusal that is found when the app becomes active again", async () => {
    await headMotion.start();
    nativeModule.getCapabilities.mockResolvedValue(refused);

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange("active");
    await jest.runAllTimersAsync();

    expect(events).toEqual([["error", refusalCode]]);
  });

  test("ignores a native error while the sensor is still available", async () => {
    await headMotion.start();

    nativeModule.emit("onHeadMotionError");
    await jest.runAllTimersAsync();

    expect(events).toEqual([]);
  });

  test("emits no error for a start that was stopped before it finished", async () => {
    nativeModule.getCapabilities.mockResolvedValue(unsupported);

    await Promise.all([headMotion.start(), headMotion.stop()]);

    expect(events).toEqual([]);
  });
});
