// Runs desk mode's pipeline over a directory of stills and prints one JSON line for each.
import path from "node:path";
import { parseArgs } from "node:util";

import { getMovement, getPitchOffsetDeg } from "@/domain/desk/deskMovement";
import { measureDeskSample } from "@/domain/desk/deskOffset";
import { ASSUMED_FIELD_OF_VIEW_DEG } from "@/domain/pose/imageView";
import { getMean } from "@/utils/statistics";

import { readColorImage, readDepthMap } from "./desk/imageViews";
import { loadNodeModels } from "./desk/loadNodeModels";
import { calibrateOnSamples, measureStill } from "./desk/measureStill";
import { readManifest } from "./desk/readManifest";
import { resolveArgumentPath, runCommand } from "./desk/runCommand";

const USAGE = "Usage: npm run -s eval:desk -- DIRECTORY [--depth] [--field-of-view DEGREES]";

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { depth: { type: "boolean" }, "field-of-view": { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const fieldOfViewDeg = Number(values["field-of-view"] ?? ASSUMED_FIELD_OF_VIEW_DEG);
  if (!(fieldOfViewDeg > 0 && fieldOfViewDeg < 180)) {
    throw new Error(`--field-of-view must be between 0 and 180; got "${values["field-of-view"]}".`);
  }
  return {
    directory: resolveArgumentPath(positionals[0]),
    usesDepth: values.depth,
    fieldOfViewDeg,
  };
}

async function readStill(frame, { directory, usesDepth, fieldOfViewDeg }) {
  if (usesDepth && !frame.depthFile) throw new Error(`${frame.file} has no depth_file.`);
  return {
    image: await readColorImage(path.resolve(directory, frame.file), fieldOfViewDeg),
    depthMap: usesDepth ? await readDepthMap(path.resolve(directory, frame.depthFile)) : null,
  };
}

function calibrateScene(frame, samples) {
  const faceSamples = samples.filter((sample) => !sample.faceLost);
  if (faceSamples.length === 0) throw new Error(`Reference frame ${frame.file} shows no face.`);
  return calibrateOnSamples(faceSamples);
}

/** Averages a second of `samples`, as a session does. */
function measureChange(samples, { calibration, baseline }) {
  const userSamples = samples.filter((sample) => measureDeskSample(sample, calibration, baseline));
  if (userSamples.length === 0)
    return { faceLost: true, pitchChangeDeg: null, distanceChangeM: null };
  const pitchesDeg = userSamples.map((sample) => getPitchOffsetDeg(sample, calibration));
  const movements = userSamples.map((sample) => getMovement(sample, calibration, baseline));
  return {
    faceLost: false,
    pitchChangeDeg: Number(getMean(pitchesDeg).toFixed(2)),
    distanceChangeM: Number(getMean(movements.map((item) => item.distanceChangeM)).toFixed(4)),
  };
}

async function evaluateDirectory() {
  const options = parseOptions();
  const frames = readManifest(options.directory);
  const { models, close } = await loadNodeModels();
  const measureFrame = async (frame) => measureStill(models, await readStill(frame, options));
  try {
    const neutralByScene = new Map();
    for (const frame of frames.filter(({ isReference }) => isReference)) {
      neutralByScene.set(frame.scene, calibrateScene(frame, await measureFrame(frame)));
    }
    for (const frame of frames) {
      const change = measureChange(await measureFrame(frame), neutralByScene.get(frame.scene));
      console.log(JSON.stringify({ file: frame.file, ...change }));
    }
  } finally {
    await close();
  }
}

runCommand(evaluateDirectory);
