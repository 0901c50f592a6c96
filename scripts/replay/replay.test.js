import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { parseTrace } from "./parseTrace";
import { replaySamples } from "./replaySamples";
import { createPitchSamples } from "../../tests/support/pitchSamples";

describe("parseTrace", () => {
  test.each([
    ["plain CSV", "t,pitchDeg\n0,1.5\n40,2\n"],
    ["a byte order mark and CRLF", "\uFEFFt,pitchDeg\r\n0,1.5\r\n40,2\r\n"],
    ["semicolons", "t;pitchDeg\n0;1.5\n40;2\n"],
    ["spaces and blank lines", "t, pitchDeg\n\n0, 1.5\n 40 ,2\n\n"],
    ["reordered and extra columns", "side,pitchDeg,t\nleft,1.5,0\nleft,2,40"],
  ])("reads %s", (_, text) => {
    expect(parseTrace(text)).toEqual([
      { t: 0, pitchDeg: 1.5 },
      { t: 40, pitchDeg: 2 },
    ]);
  });

  test("reads an empty pitch as NaN and not as zero", () => {
    expect(parseTrace("t,pitchDeg\n0,")).toEqual([{ t: 0, pitchDeg: NaN }]);
  });

  test("names the line and the value of a cell that is not a number", () => {
    expect(() => parseTrace("t;pitchDeg\n0;1\n40;2,5")).toThrow('line 3: pitchDeg is "2,5"');
  });

  test("rejects text without the header", () => {
    expect(() => parseTrace("0,1\n40,2")).toThrow('"t,pitchDeg"');
  });
});

describe("replaySamples", () => {
  test("reports a drift with its cue", () => {
    const samples = createPitchSamples([
      [0, 2],
      [15, 5],
      [0, 5],
    ]);

    expect(replaySamples("trace", samples)).toMatchObject({
      session: { durationSec: 12, heldTallSec: 10, driftCount: 1, endReason: "user" },
      driftEvents: [{ startOffsetSec: 6, durationSec: 2, peakOffsetDeg: 15 }],
      cues: [{ atSec: 5.8, volume: 0.6 }],
    });
  });

  test("ends with sensorLost at a gap of 60 s", () => {
    const samples = createPitchSamples([
      [0, 20],
      [null, 70],
      [0, 20],
    ]);

    expect(replaySamples("trace", samples).session).toMatchObject({
      durationSec: 20,
      endReason: "sensorLost",
    });
  });
});

test("the command prints a line for each readable file and reports the others", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "replay-"));
  const tracePath = path.join(directory, "trace.csv");
  writeFileSync(tracePath, "t,pitchDeg\n0,0\n2000,0\n");

  const result = spawnSync("npm", ["run", "-s", "replay", "--", "missing.csv", tracePath], {
    encoding: "utf8",
  });
  rmSync(directory, { recursive: true });

  expect(JSON.parse(result.stdout).session).toMatchObject({ id: "trace", durationSec: 2 });
  expect(result.stderr).toContain("missing.csv: ENOENT");
  expect(result.status).toBe(1);
});
