// Synthesises the WAV files in assets/sounds. Usage: node scripts/generateSounds.js
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const FADE_OUT_SEC = 0.08;
const SILENCE_DURATION_SEC = 5;

// A partial is [frequency ratio, amplitude]. The nudge rings; the status sounds are short and dry.
const CHIME = {
  attackSec: 0.025,
  decaySec: 0.42,
  partials: [
    [1, 1],
    [1.004, 0.35],
    [2, 0.2],
    [3, 0.05],
  ],
};
const MALLET = {
  attackSec: 0.006,
  decaySec: 0.06,
  partials: [
    [1, 1],
    [4, 0.2],
  ],
};

const SOUNDS = {
  nudge: { timbre: CHIME, notesHz: [659.26, 987.77], stepSec: 0.18, peakAmplitude: 0.7 },
  start: { timbre: MALLET, notesHz: [392, 523.25], stepSec: 0.11, peakAmplitude: 0.55 },
  pause: { timbre: MALLET, notesHz: [392, 392], stepSec: 0.16, peakAmplitude: 0.55 },
  end: { timbre: MALLET, notesHz: [523.25, 440, 349.23], stepSec: 0.11, peakAmplitude: 0.55 },
  captured: { timbre: MALLET, notesHz: [523.25, 659.26, 784], stepSec: 0.07, peakAmplitude: 0.55 },
};

/** Returns the displacement of one note `timeSec` after its onset. Higher partials decay faster. */
function getNoteSample({ attackSec, decaySec, partials }, frequencyHz, timeSec) {
  if (timeSec < 0) return 0;
  const attackGain = Math.sin((Math.PI / 2) * Math.min(1, timeSec / attackSec)) ** 2;
  return partials.reduce((sum, [ratio, amplitude]) => {
    const gain = amplitude * attackGain * Math.exp((-timeSec * ratio) / decaySec);
    return sum + gain * Math.sin(2 * Math.PI * frequencyHz * ratio * timeSec);
  }, 0);
}

function synthesizeSound({ timbre, notesHz, stepSec, peakAmplitude }) {
  const durationSec = stepSec * (notesHz.length - 1) + 4 * timbre.decaySec + FADE_OUT_SEC;
  const samples = Array.from({ length: Math.floor(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeOutGain = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
    return notesHz.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + fadeOutGain * getNoteSample(timbre, frequencyHz, timeSec - noteIndex * stepSec),
      0,
    );
  });
  const rawPeak = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / rawPeak) * peakAmplitude);
}

/** Encodes `samples` in the range −1 to 1 as a mono, 16-bit PCM WAV file. */
function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * 0x7fff), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function writeSound(name, samples) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}

for (const [name, sound] of Object.entries(SOUNDS)) writeSound(name, synthesizeSound(sound));
writeSound("silence", new Array(SILENCE_DURATION_SEC * SAMPLE_RATE_HZ).fill(0));
