import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

const FRAME_COLUMNS = ["file", "scene", "is_reference"];
const LABEL_COLUMNS = ["pitch_deg", "face_distance_m", "expected_face"];

const parseBoolean = (text) => text?.toLowerCase() === "true";

/** Returns the rows of `directory`/manifest.csv. Each scene must have one reference. */
function readRows(directory, requiredColumns) {
  const manifestPath = path.join(directory, "manifest.csv");
  const { data: rows, meta } = Papa.parse(readFileSync(manifestPath, "utf8"), {
    header: true,
    skipEmptyLines: true,
  });
  const missingColumn = requiredColumns.find((name) => !meta.fields.includes(name));
  if (missingColumn) throw new Error(`${manifestPath} has no column "${missingColumn}".`);

  for (const scene of new Set(rows.map((row) => row.scene))) {
    const { length } = rows.filter((row) => row.scene === scene && parseBoolean(row.is_reference));
    if (length !== 1)
      throw new Error(`Scene "${scene}" has ${length} reference frames; expected 1.`);
  }
  return rows;
}

function parseFrame(row) {
  return {
    file: row.file,
    depthFile: row.depth_file,
    scene: row.scene,
    isReference: parseBoolean(row.is_reference),
  };
}

function parseLabel(row) {
  if (!parseBoolean(row.expected_face)) return null;
  const [pitchDeg, faceDistanceM] = ["pitch_deg", "face_distance_m"].map((column) => {
    if (!row[column] || Number.isNaN(Number(row[column]))) {
      throw new Error(`${column} of ${row.file} must be a number; got "${row[column]}".`);
    }
    return Number(row[column]);
  });
  return { pitchDeg, faceDistanceM };
}

/** Returns the frames that `directory`/manifest.csv lists, without their true values. */
export function readManifest(directory) {
  return readRows(directory, FRAME_COLUMNS).map(parseFrame);
}

/** Adds each frame's `label`: the true `{ pitchDeg, faceDistanceM }`, or null without a face. */
export function readLabeledManifest(directory) {
  const rows = readRows(directory, [...FRAME_COLUMNS, ...LABEL_COLUMNS]);
  return rows.map((row) => ({ ...parseFrame(row), label: parseLabel(row) }));
}

export function findReference(frames, scene) {
  return frames.find((frame) => frame.scene === scene && frame.isReference);
}
