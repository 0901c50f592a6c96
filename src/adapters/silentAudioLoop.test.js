import { createAudioPlayer } from "expo-audio";

import { createSilentAudioLoop } from "./silentAudioLoop";
import { createAudioPlayerMock } from "../../tests/support/createAudioPlayerMock";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;
let silentAudioLoop;

beforeEach(async () => {
  player = createAudioPlayerMock();
  createAudioPlayer.mockReturnValue(player);
  silentAudioLoop = createSilentAudioLoop();
  await silentAudioLoop.start();
});

test("plays in a loop", () => {
  expect(player).toMatchObject({ loop: true, paused: false });
});

test("does not restart a loop that is playing", () => {
  player.emit("playbackStatusUpdate");
  jest.advanceTimersByTime(5000);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test("restarts at once when an earbud disconnect pauses it", () => {
  player.pause();
  player.emit("playbackStatusUpdate");

  expect(player.paused).toBe(false);
});

test("retries after 1 s when an interruption still holds the audio session", () => {
  player.play.mockImplementationOnce(() => {
    throw new Error("Session activation failed");
  });
  player.pause();
  player.emit("playbackStatusUpdate");

  jest.advanceTimersByTime(1000);

  expect(player.paused).toBe(false);
});

test("stays paused after stop", () => {
  silentAudioLoop.stop();
  player.emit("playbackStatusUpdate");
  jest.advanceTimersByTime(5000);

  expect(player.paused).toBe(true);
});
