// Fits desk mode's bias correction to directories of labelled frames and rewrites its coefficients.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { format, resolveConfig } from "prettier";

import { getBiasFeatures } from "@/domain/pose/biasCorrection";
import { createFaceTracker, trackFace } from "@/domain/pose/faceTracking";
import { measureHead, unprojectKeypoints } from "@/domain/pose/headGeometry";
import { mirrorView } from "@/domain/pose/imageView";
import { getMeanKeypoints } from "@/domain/pose/keypoints";

import { fitBiasCoefficients } from "./desk/fitBiasCoefficients";
import { readColorImage } from "./desk/imageViews";
import { loadNodeModels } from "./desk/loadNodeModels";
import { STILL_TIMES_MS } from "./desk/measureStill";
import { findReference, readLabeledManifest } from "./desk/readManifest";
import { resolveArgumentPath, runCommand } from "./desk/runCommand";

const OUTPUT_PATH = require.resolve("../src/domain/pose/biasCoefficients.json");
const DECIMAL_PLACES = 5;

/** Returns the uncorrected `head` and its `features`, or null when `image` shows no face. */
function observeHead(models, image) {
  const tracker = createFaceTracker(models);
  const faces = STILL_TIMES_MS.map((timeMs) => trackFace(tracker, image, timeMs)).filter(Boolean);
  if (faces.length === 0) return null;
  const points = unprojectKeypoints(getMeanKeypoints(faces.map((face) => face.keypoints)), image);
  const head = measureHead(points);
  return { head, features: getBiasFeatures(head, points) };
}

/** Pairs each face that is found in `directory` with its scene's reference. */
async function observePairs(models, directory, { isMirrored }) {
  const observations = [];
  for (const frame of readLabeledManifest(directory).filter(({ label }) => label)) {
    const image = await readColorImage(path.resolve(directory, frame.file));
    const observation = observeHead(models, isMirrored ? mirrorView(image) : image);
    if (observation) observations.push({ ...frame, ...observation });
    else if (frame.isReference) throw new Error(`Reference frame ${frame.file} shows no face.`);
  }
  return observations.map((observation) => ({
    observation,
    reference: findReference(observations, observation.scene),
  }));
}

async function writeCoefficients(coefficients) {
  const json = JSON.stringify(coefficients, (_, value) =>
    typeof value === "number" ? Number(value.toFixed(DECIMAL_PLACES)) : value,
  );
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(json, options));
}

async function fitDirectories() {
  const directories = process.argv.slice(2).map(resolveArgumentPath);
  if (directories.length === 0) throw new Error("Usage: npm run fit:desk -- DIRECTORY...");
  const { models, close } = await loadNodeModels();
  const pairs = [];
  try {
    for (const directory of directories) {
      // With the mirror images, the correction treats left and right alike.
      pairs.push(...(await observePairs(models, directory, { isMirrored: false })));
      pairs.push(...(await observePairs(models, directory, { isMirrored: true })));
    }
  } finally {
    await close();
  }
  await writeCoefficients(fitBiasCoefficients(pairs));
  console.log(`Fitted ${path.basename(OUTPUT_PATH)} to ${pairs.length} images.`);
}

runCommand(fitDirectories);
