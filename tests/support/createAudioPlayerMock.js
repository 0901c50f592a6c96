import { createNativeModuleMock } from "./createNativeModuleMock";

/** Creates an expo-audio player whose `paused` follows `play()` and `pause()`. */
export function createAudioPlayerMock() {
  const player = createNativeModuleMock({
    paused: true,
    seekTo: jest.fn(async () => {}),
    play: jest.fn(() => {
      player.paused = false;
    }),
    pause: jest.fn(() => {
      player.paused = true;
    }),
  });
  return player;
}
