import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

/**
 * Lets the app play while the phone is locked or silenced, without pausing or ducking other audio.
 * Await it before `play()`: the default iOS audio category would stop the user's music.
 */
export function configureAudioSession() {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
}

/** Creates a player for `source` that leaves the audio session active when it pauses or ends. */
export function createSessionPlayer(source) {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}
