// Checks the source maps of an `expo export --source-maps` of the phone entry.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const [exportDirectory] = process.argv.slice(2);
const readJson = (filePath) => JSON.parse(fs.readFileSync(path.join(exportDirectory, filePath)));
const { fileMetadata } = readJson("metadata.json");

for (const platform of ["ios", "android"]) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const developmentSources = sources.filter((source) => /^\/(dev|tests|scripts)\//.test(source));

  assert.ok(
    sources.includes("/src/adapters/createAdapters.js"),
    `The ${platform} bundle lacks the real adapters`,
  );
  assert.deepEqual(developmentSources, [], `The ${platform} bundle has ${developmentSources}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
