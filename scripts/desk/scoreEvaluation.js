// Compares the output of `npm run -s eval:desk`, read from standard input, with the true values in
// DIRECTORY/manifest.csv.
import { text } from "node:stream/consumers";

import { getMean } from "@/utils/statistics";

import { findReference, readLabeledManifest } from "./readManifest";
import { runCommand } from "./runCommand";

function formatErrors(errors, unit) {
  const sizes = errors.map(Math.abs);
  return `${getMean(sizes).toFixed(2)}${unit} mean, ${Math.max(...sizes).toFixed(2)}${unit} worst`;
}

async function scoreEvaluation() {
  const directory = process.argv[2];
  if (!directory) throw new Error("Usage: scoreEvaluation.js DIRECTORY < EVALUATION_OUTPUT");
  const labeledFrames = readLabeledManifest(directory);
  const lines = (await text(process.stdin)).split("\n").filter(Boolean);
  if (lines.length !== labeledFrames.length) {
    throw new Error(`Expected ${labeledFrames.length} lines of input; got ${lines.length}.`);
  }

  const frames = labeledFrames.map((frame, index) => ({ ...frame, ...JSON.parse(lines[index]) }));
  const missed = frames.filter((frame) => frame.label && frame.faceLost);
  const falsePositives = frames.filter((frame) => !frame.label && !frame.faceLost);
  const measured = frames.filter((frame) => frame.label && !frame.faceLost && !frame.isReference);
  const getTrueChange = ({ label, scene }, name) =>
    label[name] - findReference(frames, scene).label[name];
  const pitchErrorsDeg = measured.map(
    (frame) => frame.pitchChangeDeg - getTrueChange(frame, "pitchDeg"),
  );
  const distanceErrorsCm = measured.map(
    (frame) => 100 * (frame.distanceChangeM - getTrueChange(frame, "faceDistanceM")),
  );

  console.log(
    `Faces: ${missed.length} missed, ${falsePositives.length} false positives in ${frames.length} frames`,
  );
  console.log(`Pitch error: ${formatErrors(pitchErrorsDeg, "°")}`);
  console.log(`Distance error: ${formatErrors(distanceErrorsCm, " cm")}`);
}

runCommand(scoreEvaluation);
