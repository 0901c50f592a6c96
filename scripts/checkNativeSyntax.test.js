import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

let directory;

function runCheck(sourceDirectory) {
  const scriptPath = path.join(__dirname, "checkNativeSyntax.js");
  return spawnSync(process.execPath, [scriptPath, sourceDirectory], { encoding: "utf8" });
}

function checkSource(fileName, source) {
  fs.writeFileSync(path.join(directory, fileName), source);
  return runCheck(directory);
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "native-syntax-"));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test.each([
  ["Valid.swift", 'func run() {\n  print("")\n}\n'],
  ["Valid.kt", 'fun run() {\n  print("")\n}\n'],
])("accepts %s", (fileName, source) => {
  expect(checkSource(fileName, source).status).toBe(0);
});

test.each([
  ["MissingParenthesis.swift", "func run() {\n  print(1\n}\n"],
  ["MissingParenthesis.kt", "fun run() {\n  print(1\n}\n"],
  ["MissingBrace.swift", "class Runner {\n  func run() {\n}\n"],
  ["MissingBrace.kt", "class Runner {\n  fun run() {\n}\n"],
  ["MissingName.swift", "let = = 1\n"],
  ["MissingName.kt", "val = = 1\n"],
])("rejects %s and reports the position", (fileName, source) => {
  expect(checkSource(fileName, source)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(new RegExp(`${fileName}:\\d+:\\d+: `)),
  });
});

test("rejects a directory without native sources", () => {
  expect(runCheck(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("contains no Swift or Kotlin file"),
  });
});

test("rejects a directory that does not exist", () => {
  expect(runCheck(path.join(directory, "missing"))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("is not a directory"),
  });
});
