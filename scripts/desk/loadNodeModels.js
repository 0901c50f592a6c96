import { once } from "node:events";
import path from "node:path";
import { MessageChannel, receiveMessageOnPort, Worker } from "node:worker_threads";

const MODEL_DIRECTORY = path.join(__dirname, "..", "..", "assets", "models");
const MODEL_PATHS = {
  detector: path.join(MODEL_DIRECTORY, "face_detection_short_range.tflite"),
  face: path.join(MODEL_DIRECTORY, "face_landmark.tflite"),
  pose: path.join(MODEL_DIRECTORY, "pose_landmark_lite.tflite"),
};
const INFERENCE_TIMEOUT_MS = 60_000;

/**
 * Resolves to `{ models, close }`, where each model has react-native-fast-tflite's `runSync`.
 * LiteRT only runs asynchronously, so it lives in a worker thread for which the caller blocks.
 */
export async function loadNodeModels() {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const replyFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(path.join(__dirname, "inferenceWorker.mjs"), {
    workerData: { modelPaths: MODEL_PATHS, port: workerPort, replyFlag },
    transferList: [workerPort],
    execArgv: [],
    // Keeps LiteRT's start-up log and its warning about WebGPU out of the caller's output.
    stdout: true,
    stderr: true,
  });
  await once(worker, "message");

  const createModel = (modelName) => ({
    runSync([inputBuffer]) {
      Atomics.store(replyFlag, 0, 0);
      port.postMessage({ modelName, inputBuffer });
      while (Atomics.load(replyFlag, 0) === 0) {
        if (Atomics.wait(replyFlag, 0, 0, INFERENCE_TIMEOUT_MS) === "timed-out") {
          throw new Error(`The ${modelName} model gave no result in ${INFERENCE_TIMEOUT_MS} ms.`);
        }
      }
      const { outputBuffers, errorMessage } = receiveMessageOnPort(port).message;
      if (errorMessage) throw new Error(`The ${modelName} model failed: ${errorMessage}`);
      return outputBuffers;
    },
  });

  return {
    models: Object.fromEntries(Object.keys(MODEL_PATHS).map((name) => [name, createModel(name)])),
    close: () => worker.terminate(),
  };
}
