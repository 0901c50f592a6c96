// Renders frames with known head poses, for `npm run eval:desk` and `npm run fit:desk`.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";
import { buildSync } from "esbuild";
import Papa from "papaparse";

import { planScene } from "./desk/rendering/planScene";
import { writeColorImage, writeDepthImage } from "./desk/rendering/sensorImages";
import { resolveArgumentPath, runCommand } from "./desk/runCommand";
import { getLaunchOptions } from "./preview/chromium";
import { createSeededRandom } from "../dev/seededRandom";

const USAGE = "Usage: npm run render:desk -- OUTPUT_DIRECTORY AVATAR.glb... [--seed INTEGER]";
const SCENES_PER_AVATAR = 2;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: "string", default: "1" } },
  });
  if (positionals.length < 2) throw new Error(USAGE);
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) throw new Error(`--seed must be an integer; got "${values.seed}".`);
  const [outputDirectory, ...avatarPaths] = positionals.map(resolveArgumentPath);
  return { outputDirectory, avatarPaths, random: createSeededRandom(seed) };
}

async function openAvatarPage(browser, avatarPath) {
  const avatarUrl = `data:model/gltf-binary;base64,${readFileSync(avatarPath, "base64")}`;
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve("./desk/rendering/browser")],
    bundle: true,
    globalName: "deskRenderer",
    write: false,
  });
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.evaluate((url) => globalThis.deskRenderer.addAvatar(url), avatarUrl);
  return page;
}

/** Writes the images of one random scene and returns its rows of the manifest. */
async function renderScene(page, sceneName, { outputDirectory, random }) {
  const rows = [];
  for (const [index, frame] of planScene(random).entries()) {
    const { faceDistanceM, pngBase64, depthsJson } = await page.evaluate(
      (pageFrame) => globalThis.deskRenderer.renderFrame(pageFrame),
      frame,
    );
    const file = `${sceneName}_${index}.jpg`;
    const depthFile = `${sceneName}_${index}_depth.png`;
    await writeColorImage(path.join(outputDirectory, file), Buffer.from(pngBase64, "base64"), {
      noiseLevel: frame.lighting.noiseLevel,
      random,
    });
    await writeDepthImage(path.join(outputDirectory, depthFile), JSON.parse(depthsJson), random);
    rows.push({
      file,
      depth_file: depthFile,
      scene: sceneName,
      is_reference: index === 0,
      pitch_deg: frame.pose.pitchDeg,
      yaw_deg: frame.pose.yawDeg,
      face_distance_m: faceDistanceM.toFixed(4),
      condition: frame.condition,
      expected_face: frame.hasFace,
      camera_below_deg: frame.camera.belowDeg,
      camera_side_deg: frame.camera.sideDeg,
    });
  }
  return rows;
}

async function renderDirectory() {
  const options = parseOptions();
  mkdirSync(options.outputDirectory, { recursive: true });
  const rows = [];
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const avatarPath of options.avatarPaths) {
      const page = await openAvatarPage(browser, avatarPath);
      for (let index = 0; index < SCENES_PER_AVATAR; index++) {
        rows.push(...(await renderScene(page, `${path.parse(avatarPath).name}_${index}`, options)));
      }
      await page.close();
    }
  } finally {
    await browser.close();
  }
  writeFileSync(path.join(options.outputDirectory, "manifest.csv"), Papa.unparse(rows));
}

runCommand(renderDirectory);
