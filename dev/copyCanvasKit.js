// Copies Skia's WebAssembly build to where the browser preview serves it from.
const fs = require("node:fs");
const path = require("node:path");

const sourceDirectory = path.dirname(require.resolve("canvaskit-wasm/bin/full/canvaskit.js"));
fs.cpSync(sourceDirectory, path.join(__dirname, "public/canvaskit"), { recursive: true });
