import { readFileSync } from "node:fs";
import path from "node:path";

import { parseTrace } from "./replay/parseTrace";
import { replaySamples } from "./replay/replaySamples";

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error("Usage: npm run -s replay -- TRACE.csv...");
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    // npm runs scripts in the project root and puts the caller's directory in INIT_CWD.
    const text = readFileSync(path.resolve(process.env.INIT_CWD ?? ".", filePath), "utf8");
    console.log(JSON.stringify(replaySamples(path.parse(filePath).name, parseTrace(text))));
  } catch (error) {
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
}
