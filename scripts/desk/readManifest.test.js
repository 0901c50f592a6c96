import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readLabeledManifest } from "./readManifest";

const HEADER = "file,scene,is_reference,pitch_deg,face_distance_m,expected_face";
const directory = mkdtempSync(path.join(tmpdir(), "aplomb-manifest-"));

afterAll(() => rmSync(directory, { recursive: true }));

function readLabel(labelCells) {
  writeFileSync(path.join(directory, "manifest.csv"), `${HEADER}\na.jpg,office,true,${labelCells}`);
  return readLabeledManifest(directory)[0].label;
}

test("reads the true values of a frame with a face", () => {
  expect(readLabel("-10,0.55,TRUE")).toEqual({ pitchDeg: -10, faceDistanceM: 0.55 });
});

test("gives a frame without a face no label", () => {
  expect(readLabel(",,false")).toBeNull();
});

test("rejects an empty true value instead of reading it as 0", () => {
  expect(() => readLabel(",0.55,true")).toThrow('pitch_deg of a.jpg must be a number; got "".');
});
