import { createAudioPlayer } from "expo-audio";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

import { createCuePlayer } from "./cuePlayer";
import { createAudioPlayerMock } from "../../tests/support/createAudioPlayerMock";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("@/assets/sounds/nudge.wav", () => "nudge");
jest.mock("@/assets/sounds/start.wav", () => "start");
jest.mock("@/assets/sounds/pause.wav", () => "pause");
jest.mock("@/assets/sounds/end.wav", () => "end");
jest.mock("@/assets/sounds/captured.wav", () => "captured");

let players;
let cuePlayer;

beforeEach(() => {
  jest.clearAllMocks();
  players = {};
  createAudioPlayer.mockImplementation((source) => {
    players[source] = createAudioPlayerMock();
    return players[source];
  });
  cuePlayer = createCuePlayer();
});

describe("tones", () => {
  test.each(["nudge", "start", "pause", "end", "captured"])(
    "plays the %s sound at the given volume",
    async (name) => {
      await cuePlayer.playTone(name, 0.6);

      expect(players[name]).toMatchObject({ paused: false, volume: 0.6 });
    },
  );

  test("plays a tone from its start", async () => {
    await cuePlayer.playTone("nudge", 0.6);

    expect(players.nudge.seekTo).toHaveBeenCalledWith(0);
  });

  test("silences a nudge that is playing", async () => {
    await cuePlayer.playTone("nudge", 0.6);

    cuePlayer.stopNudge();

    expect(players.nudge.volume).toBe(0);
  });

  test("silences a nudge that was stopped during its seek", async () => {
    const playback = cuePlayer.playTone("nudge", 0.6);

    cuePlayer.stopNudge();
    await playback;

    expect(players.nudge.volume).toBe(0);
  });

  test("plays the nudge after a stopped one at its own volume", async () => {
    cuePlayer.stopNudge();

    await cuePlayer.playTone("nudge", 0.6);

    expect(players.nudge.volume).toBe(0.6);
  });

  test("lets a status sound play when the nudge is stopped", async () => {
    const playback = cuePlayer.playTone("end", 0.6);

    cuePlayer.stopNudge();
    await playback;

    expect(players.end).toMatchObject({ paused: false, volume: 0.6 });
  });

  test("does not reject when the audio session cannot be activated", async () => {
    players.end.play.mockImplementation(() => {
      throw new Error("Session activation failed");
    });

    await expect(cuePlayer.playTone("end", 0.6)).resolves.toBeUndefined();
  });
});

describe("taps in the foreground", () => {
  beforeEach(() => {
    AppState.currentState = "active";
  });

  test.each([
    ["nudge", "medium"],
    ["firmNudge", "heavy"],
  ])("plays %s as a %s impact", (name, expectedStyle) => {
    cuePlayer.playTap(name);

    expect(impactAsync).toHaveBeenCalledWith(expectedStyle);
  });

  test.each(["start", "pause", "end", "captured"])("plays %s as notification feedback", (name) => {
    cuePlayer.playTap(name);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe("taps while the phone is locked", () => {
  beforeEach(() => {
    AppState.currentState = "background";
  });

  test("plays the nudge as one vibration pulse", () => {
    cuePlayer.playTap("nudge");

    expect(Vibration.vibrate).toHaveBeenCalledWith(
      Platform.select({ ios: [0], android: [0, 200] }),
    );
  });

  test("gives each nudge and status its own pattern", () => {
    ["nudge", "firmNudge", "start", "pause", "end"].forEach(cuePlayer.playTap);

    expect(new Set(Vibration.vibrate.mock.calls.map(String)).size).toBe(5);
  });

  test("cancels a nudge vibration", () => {
    cuePlayer.playTap("firmNudge");

    cuePlayer.stopNudge();

    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });

  test("lets a status vibration finish when the nudge is stopped", () => {
    cuePlayer.playTap("nudge");
    cuePlayer.playTap("end");

    cuePlayer.stopNudge();

    expect(Vibration.cancel).not.toHaveBeenCalled();
  });
});
