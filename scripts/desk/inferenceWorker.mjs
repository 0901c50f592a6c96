// Runs TensorFlow Lite models on LiteRT's WebAssembly build, on behalf of loadNodeModels.js.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { runInThisContext } from "node:vm";
import { parentPort, workerData } from "node:worker_threads";

import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";

const { modelPaths, port, replyFlag } = workerData;
const require = createRequire(import.meta.url);
const wasmDirectory = path.join(require.resolve("@litertjs/core"), "..", "..", "wasm");

// LiteRT loads its runtime as a classic web worker script, which expects these globals.
Object.assign(globalThis, {
  self: globalThis,
  require,
  __dirname: wasmDirectory,
  importScripts: (scriptPath) => runInThisContext(readFileSync(scriptPath, "utf8")),
});
await loadLiteRt(wasmDirectory);

const models = {};
for (const [modelName, modelPath] of Object.entries(modelPaths)) {
  models[modelName] = await loadAndCompile(readFileSync(modelPath), { accelerator: "wasm" });
}

async function runModel(model, inputBuffer) {
  const [{ shape }] = model.getInputDetails();
  const input = new Tensor(new Float32Array(inputBuffer), shape);
  const outputs = await model.run([input]);
  const outputBuffers = outputs.map((output) => output.toTypedArray().buffer);
  [input, ...outputs].forEach((tensor) => tensor.delete());
  return outputBuffers;
}

port.on("message", async ({ modelName, inputBuffer }) => {
  try {
    port.postMessage({ outputBuffers: await runModel(models[modelName], inputBuffer) });
  } catch (error) {
    port.postMessage({ errorMessage: String(error) });
  }
  Atomics.store(replyFlag, 0, 1);
  Atomics.notify(replyFlag, 0);
});
parentPort.postMessage("ready");
