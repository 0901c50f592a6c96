/** A silent `cuePlayer` that logs each call with its time on `performance.now()`. */
export function createFakeCuePlayer() {
  const tones = [];
  const taps = [];
  const nudgeStopTimesMs = [];

  return {
    playTone: (name, volume) => tones.push({ name, volume, atMs: performance.now() }),
    playTap: (name) => taps.push({ name, atMs: performance.now() }),
    stopNudge: () => nudgeStopTimesMs.push(performance.now()),

    tones,
    taps,
    nudgeStopTimesMs,
  };
}
