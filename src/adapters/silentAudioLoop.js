import { configureAudioSession, createSessionPlayer } from "./audioSession";

const RETRY_INTERVAL_MS = 1000;

/** Creates a looping silent player. iOS runs an app in the background only while it plays audio. */
export function createSilentAudioLoop() {
  const player = createSessionPlayer(require("@/assets/sounds/silence.wav"));
  player.loop = true;
  let statusSubscription;
  let retryTimer;

  function resumePlayback() {
    try {
      if (player.paused) player.play();
    } catch {
      // Siri or an alarm still holds the audio session; `retryTimer` tries again.
    }
  }

  async function start() {
    await configureAudioSession();
    player.play();
    // An earbud disconnect or an interruption pauses every player.
    statusSubscription = player.addListener("playbackStatusUpdate", resumePlayback);
    retryTimer = setInterval(resumePlayback, RETRY_INTERVAL_MS);
  }

  function stop() {
    statusSubscription.remove();
    clearInterval(retryTimer);
    player.pause();
  }

  return { start, stop };
}
