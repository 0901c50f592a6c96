export const NUDGE_STYLES = ["tone", "tap", "both"];
export const NUDGE_DELAYS_SEC = [3, 10, 20];

/** Time above the threshold before a drift starts. */
export const DRIFT_ONSET_MS = 3000;

const FIRST_REPEAT_MS = 30_000;
const REPEAT_INTERVAL_MS = 10_000;
const FIRM_AFTER_MS = 120_000;
const FIRM_INTERVAL_MS = 5000;
const FIRM_VOLUME_FACTOR = 1.2;

/** Returns a drift's first cue. `atMs` counts from the start of the drift. */
export function getFirstCue(nudgeDelaySec) {
  return { atMs: nudgeDelaySec * 1000 - DRIFT_ONSET_MS, isFirm: false };
}

/** Returns the first repeat that is due later than `driftAgeMs`. */
export function getNextCue(driftAgeMs) {
  const isFirm = driftAgeMs >= FIRM_AFTER_MS;
  const intervalMs = isFirm ? FIRM_INTERVAL_MS : REPEAT_INTERVAL_MS;
  const nextMultipleMs = (Math.floor(driftAgeMs / intervalMs) + 1) * intervalMs;
  return { atMs: Math.max(FIRST_REPEAT_MS, nextMultipleMs), isFirm };
}

export function getCueVolume(volume, isFirm) {
  return isFirm ? Math.min(1, volume * FIRM_VOLUME_FACTOR) : volume;
}
