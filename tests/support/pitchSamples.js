/** Returns earbud samples for `segments` of `[pitchDeg, durationSec]`. A null pitch is a gap. */
export function createPitchSamples(segments, rateHz = 25) {
  const samples = [];
  let sampleIndex = 0;
  let segmentEndSec = 0;
  for (const [pitchDeg, durationSec] of segments) {
    segmentEndSec += durationSec;
    for (; sampleIndex < segmentEndSec * rateHz; sampleIndex += 1) {
      if (pitchDeg !== null) samples.push({ t: (sampleIndex * 1000) / rateHz, pitchDeg });
    }
  }
  return samples;
}
