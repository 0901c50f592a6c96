import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";

import { renderPortraitsToPng } from "./desk/renderPortraits";

const HEADER = "file,depth_file,scene,is_reference";
const directory = mkdtempSync(path.join(tmpdir(), "aplomb-desk-"));

async function writeFrame(name, placements, depthMm) {
  writeFileSync(path.join(directory, `${name}.png`), await renderPortraitsToPng(placements));
  const raw = { width: 120, height: 160, channels: 1 };
  await sharp(new Uint16Array(120 * 160).fill(depthMm), { raw })
    .toColourspace("grey16")
    .toFile(path.join(directory, `${name}_depth.png`));
}

function runEvaluation(manifestLines, options = []) {
  writeFileSync(path.join(directory, "manifest.csv"), manifestLines.join("\n"));
  const script = path.join(__dirname, "evaluateDesk.js");
  return spawnSync(process.execPath, ["-r", "esbuild-register", script, directory, ...options], {
    encoding: "utf8",
  });
}

beforeAll(async () => {
  await writeFrame("neutral", [{ faceX: 240, faceY: 330 }], 550);
  await writeFrame("closer", [{ faceX: 240, faceY: 330, scale: 1.2 }], 450);
  await writeFrame("empty", [], 0);
});
afterAll(() => rmSync(directory, { recursive: true }));

test("prints each frame's change from its scene's reference", () => {
  const rows = ["closer", "neutral", "empty"].map(
    (name) => `${name}.png,${name}_depth.png,office,${name === "neutral"}`,
  );

  const { stdout } = runEvaluation([HEADER, ...rows], ["--depth"]);

  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: "closer.png", faceLost: false, distanceChangeM: expect.closeTo(-0.1, 3) },
    { file: "neutral.png", faceLost: false, pitchChangeDeg: 0, distanceChangeM: 0 },
    { file: "empty.png", faceLost: true, pitchChangeDeg: null, distanceChangeM: null },
  ]);
});

test.each([
  ['has no column "scene"', ["file,is_reference", "neutral.png,true"]],
  ['Scene "office" has 0 reference frames', [HEADER, "neutral.png,,office,false"]],
  ["Reference frame empty.png shows no face", [HEADER, "empty.png,,office,true"]],
])("fails with the message: %s", (expectedMessage, manifestLines) => {
  expect(runEvaluation(manifestLines)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
