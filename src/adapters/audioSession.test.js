jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let expoAudio;
let audioSession;

beforeEach(() => {
  jest.resetModules();
  expoAudio = require("expo-audio");
  audioSession = require("./audioSession");
});

test("mixes with other audio, also while the phone is locked or silenced", async () => {
  await audioSession.configureAudioSession();

  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
});

test("sets the audio mode only once", async () => {
  await audioSession.configureAudioSession();
  await audioSession.configureAudioSession();

  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test("sets the audio mode again after a failure", async () => {
  expoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error("Insufficient priority"));
  await expect(audioSession.configureAudioSession()).rejects.toThrow("Insufficient priority");

  await audioSession.configureAudioSession();

  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test("creates players that keep the audio session active", () => {
  audioSession.createSessionPlayer("tone.wav");

  expect(expoAudio.createAudioPlayer).toHaveBeenCalledWith("tone.wav", {
    keepAudioSessionActive: true,
  });
});
