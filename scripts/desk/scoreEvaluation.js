// Compares the output of `npm run -s eval:desk`, read from standard input, with the true values in
// DIRECTORY/manifest.csv.
import { readFileSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";

import Papa from "papaparse";

import { getMean } from "@/utils/statistics";

function formatErrors(errors, unit) {
  const sizes = errors.map(Math.abs);
  return `${getMean(sizes).toFixed(2)}${unit} mean, ${Math.max(...sizes).toFixed(2)}${unit} worst`;
}

async function scoreEvaluation(directory) {
  if (!directory) throw new Error("Usage: scoreEvaluation.js DIRECTORY < EVALUATION_OUTPUT");
  const manifest = readFileSync(path.join(directory, "manifest.csv"), "utf8");
  const rows = Papa.parse(manifest, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
  const lines = (await text(process.stdin)).split("\n").filter(Boolean);
  if (lines.length !== rows.length) {
    throw new Error(`Expected ${rows.length} lines on standard input; got ${lines.length}.`);
  }

  const frames = rows.map((row, index) => ({ ...row, ...JSON.parse(lines[index]) }));
  const missed = frames.filter((frame) => frame.expected_face && frame.faceLost);
  const falsePositives = frames.filter((frame) => !frame.expected_face && !frame.faceLost);
  const measured = frames.filter(
    (frame) => frame.expected_face && !frame.faceLost && !frame.is_reference,
  );
  const pitchErrorsDeg = measured.map(
    (frame) => frame.pitchChangeDeg - getTrueChange(frame, "pitch_deg"),
  );
  const distanceErrorsCm = measured.map(
    (frame) => 100 * (frame.distanceChangeM - getTrueChange(frame, "face_distance_m")),
  );

  function getTrueChange(frame, column) {
    const reference = frames.find((other) => other.scene === frame.scene && other.is_reference);
    return frame[column] - reference[column];
  }

  console.log(
    `Faces: ${missed.length} missed, ${falsePositives.length} false positives in ${frames.length} frames`,
  );
  console.log(`Pitch error: ${formatErrors(pitchErrorsDeg, "°")}`);
  console.log(`Distance error: ${formatErrors(distanceErrorsCm, " cm")}`);
}

scoreEvaluation(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
