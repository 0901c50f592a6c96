import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

let isConfigured = false;

/**
 * Lets the app play while the phone is locked or silenced, without pausing or ducking other audio.
 * Await it before `play()`: the default iOS audio category would stop the user's music. The mode is
 * set only once, because on Android setting it also resets the speakerphone route.
 */
export async function configureAudioSession() {
  if (isConfigured) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
  isConfigured = true;
}

/** Creates a player for `source` that leaves the audio session active when it pauses or ends. */
export function createSessionPlayer(source) {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}
