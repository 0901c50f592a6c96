import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

import { configureAudioSession, createSessionPlayer } from "./audioSession";

// An Android pattern alternates pause and pulse durations in milliseconds. An iOS pulse always
// lasts about 400 ms, and its pattern lists the delays between the starts of the pulses.
const CONFIRMATION_TAP = {
  playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  patternMs: { android: [0, 50, 90, 50], ios: [0, 600] },
};
const TAPS = {
  nudge: {
    isNudge: true,
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Medium),
    patternMs: { android: [0, 200], ios: [0] },
  },
  firmNudge: {
    isNudge: true,
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Heavy),
    patternMs: { android: [0, 450], ios: [0, 400] },
  },
  pause: {
    playHaptic: () => notificationAsync(NotificationFeedbackType.Warning),
    patternMs: { android: [0, 90, 300, 90], ios: [0, 1000] },
  },
  end: {
    playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    patternMs: { android: [0, 70, 110, 70, 110, 70], ios: [0, 600, 600] },
  },
  start: CONFIRMATION_TAP,
  captured: CONFIRMATION_TAP,
};

/** Creates the adapter that plays tones and taps. */
export function createCuePlayer() {
  const players = {
    nudge: createSessionPlayer(require("@/assets/sounds/nudge.wav")),
    start: createSessionPlayer(require("@/assets/sounds/start.wav")),
    pause: createSessionPlayer(require("@/assets/sounds/pause.wav")),
    end: createSessionPlayer(require("@/assets/sounds/end.wav")),
    captured: createSessionPlayer(require("@/assets/sounds/captured.wav")),
  };
  let isNudgeVibration = false;

  async function playTone(name, volume) {
    const player = players[name];
    player.volume = volume;
    try {
      await Promise.all([configureAudioSession(), player.seekTo(0)]);
      player.play();
    } catch {
      // iOS refuses to activate the audio session during a call or Siri; the tone is skipped.
    }
  }

  function playTap(name) {
    const { isNudge = false, playHaptic, patternMs } = TAPS[name];
    if (AppState.currentState === "active") {
      playHaptic();
      return;
    }
    // Haptic feedback needs the foreground, and is too faint for a pocket.
    isNudgeVibration = isNudge;
    Vibration.vibrate(Platform.select(patternMs));
  }

  function stopNudge() {
    // Unlike pause(), this also silences a tone whose seek has not finished yet.
    players.nudge.volume = 0;
    if (isNudgeVibration) Vibration.cancel();
  }

  return { playTone, playTap, stopNudge };
}
