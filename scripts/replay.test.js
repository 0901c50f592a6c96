import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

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
