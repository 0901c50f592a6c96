import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

/** Returns the frames that `directory`/manifest.csv lists. Each scene must have one reference. */
export function readManifest(directory) {
  const manifestPath = path.join(directory, "manifest.csv");
  const { data: rows, meta } = Papa.parse(readFileSync(manifestPath, "utf8"), {
    header: true,
    skipEmptyLines: true,
  });
  const missingColumn = ["file", "scene", "is_reference"].find(
    (name) => !meta.fields.includes(name),
  );
  if (missingColumn) throw new Error(`${manifestPath} has no column "${missingColumn}".`);

  const frames = rows.map((row) => ({
    file: row.file,
    depthFile: row.depth_file,
    scene: row.scene,
    isReference: row.is_reference?.toLowerCase() === "true",
  }));
  for (const scene of new Set(frames.map((frame) => frame.scene))) {
    const { length } = frames.filter((frame) => frame.scene === scene && frame.isReference);
    if (length !== 1)
      throw new Error(`Scene "${scene}" has ${length} reference frames; expected 1.`);
  }
  return frames;
}
