import { createAudioPlayer } from "expo-audio";
import { PermissionsAndroid, Platform } from "react-native";

import { createBackgroundTask } from "./backgroundTask";
import { createAudioPlayerMock } from "../../tests/support/createAudioPlayerMock";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("@notifee/react-native", () => {
  if (require("react-native").Platform.OS === "ios") {
    throw new Error("Notifee native module not found.");
  }
  return {
    AndroidImportance: { LOW: 2 },
    default: {
      createChannel: jest.fn(),
      displayNotification: jest.fn(),
      onBackgroundEvent: jest.fn(),
      registerForegroundService: jest.fn(),
      stopForegroundService: jest.fn(),
    },
  };
});

const NOTIFICATION_TEXT = { title: "Title", body: "Body", channelName: "Channel" };

// Returns the native calls that start and stop background execution on this platform.
const mockNativeCalls = Platform.select({
  ios() {
    const player = createAudioPlayerMock();
    createAudioPlayer.mockReturnValue(player);
    return { start: player.play, stop: player.pause };
  },
  android() {
    jest
      .spyOn(PermissionsAndroid, "requestMultiple")
      .mockResolvedValue({ "android.permission.BLUETOOTH_CONNECT": "granted" });
    const notifee = require("@notifee/react-native").default;
    return { start: notifee.displayNotification, stop: notifee.stopForegroundService };
  },
});

let nativeCalls;
let backgroundTask;

beforeEach(() => {
  jest.clearAllMocks();
  nativeCalls = mockNativeCalls();
  backgroundTask = createBackgroundTask();
});

test("resolves to true once started", async () => {
  expect(await backgroundTask.start(NOTIFICATION_TEXT)).toBe(true);
});

test("starts once for overlapping calls", async () => {
  await Promise.all([
    backgroundTask.start(NOTIFICATION_TEXT),
    backgroundTask.start(NOTIFICATION_TEXT),
  ]);

  expect(nativeCalls.start).toHaveBeenCalledTimes(1);
});

test("resolves to false when the system refuses", async () => {
  nativeCalls.start.mockImplementationOnce(() => {
    throw new Error("Not allowed to start");
  });

  expect(await backgroundTask.start(NOTIFICATION_TEXT)).toBe(false);
});

test("stops nothing when it was never started", async () => {
  await backgroundTask.stop();
  await jest.advanceTimersByTimeAsync(3000);

  expect(nativeCalls.stop).not.toHaveBeenCalled();
});

describe("after stop", () => {
  beforeEach(async () => {
    await backgroundTask.start(NOTIFICATION_TEXT);
    await backgroundTask.stop();
  });

  test("keeps running while the end cue plays", async () => {
    await jest.advanceTimersByTimeAsync(2999);

    expect(nativeCalls.stop).not.toHaveBeenCalled();
  });

  test("stops 3 s later", async () => {
    await jest.advanceTimersByTimeAsync(3000);

    expect(nativeCalls.stop).toHaveBeenCalledTimes(1);
  });

  test("keeps running for a session that starts within the 3 s", async () => {
    await backgroundTask.start(NOTIFICATION_TEXT);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(nativeCalls.stop).not.toHaveBeenCalled();
  });

  test("starts again for a later session", async () => {
    await jest.advanceTimersByTimeAsync(3000);

    await backgroundTask.start(NOTIFICATION_TEXT);

    expect(nativeCalls.start).toHaveBeenCalledTimes(2);
  });
});
