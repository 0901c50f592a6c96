// Copies the three MediaPipe models out of their npm packages into assets/models/.
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets", "models");
const TFLITE_IDENTIFIER = "TFL3";

const MODELS = [
  {
    fileName: "face_detection_short_range.tflite",
    source: "@mediapipe/face_detection/face_detection_short_range.tflite",
  },
  {
    fileName: "face_landmark.tflite",
    source: "@mediapipe/face_mesh/face_mesh_solution_packed_assets.data",
    // face_mesh_solution_packed_assets_loader.js in the same package lists this range.
    startByte: 2495952,
    endByte: 3737848,
  },
  { fileName: "pose_landmark_lite.tflite", source: "@mediapipe/pose/pose_landmark_lite.tflite" },
];

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, source, startByte = 0, endByte } of MODELS) {
  const bytes = fs.readFileSync(require.resolve(source)).subarray(startByte, endByte);
  if (bytes.toString("latin1", 4, 8) !== TFLITE_IDENTIFIER) {
    throw new Error(`${source} has no TensorFlow Lite model at byte ${startByte}.`);
  }
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
}
