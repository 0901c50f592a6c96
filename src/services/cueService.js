import { getCueVolume } from "@/domain/session/nudgeSchedule";

/** Plays tones and taps in the style and at the volume that the user chose. */
export function createCueService({ adapters: { cuePlayer }, settings }) {
  function playCue(toneName, tapName, isFirm) {
    const { nudgeStyle, volume } = settings.store.getState();
    if (nudgeStyle !== "tap") cuePlayer.playTone(toneName, getCueVolume(volume, isFirm));
    if (nudgeStyle !== "tone") cuePlayer.playTap(tapName);
  }

  return {
    playNudge: ({ isFirm = false } = {}) =>
      playCue("nudge", isFirm ? "firmNudge" : "nudge", isFirm),
    stopNudge: () => cuePlayer.stopNudge(),

    /** `name` is "start", "pause" or "end". */
    playStatus: (name) => playCue(name, name, false),

    /** The user is looking away from the phone, so this is a tone and a tap in every style. */
    playCaptured() {
      cuePlayer.playTone("captured", settings.store.getState().volume);
      cuePlayer.playTap("captured");
    },

    previewVolume: () => cuePlayer.playTone("nudge", settings.store.getState().volume),
  };
}
