import { Asset } from "expo-asset";
import { loadTensorflowModel } from "react-native-fast-tflite";

const NO_DELEGATES = [];

/** Android release builds cannot open a bundled asset by its module id, so it becomes a file. */
async function loadModel(assetModule) {
  const [asset] = await Asset.loadAsync(assetModule);
  return loadTensorflowModel({ url: asset.localUri }, NO_DELEGATES);
}

/** Loads the files that scripts/extractModels.js writes. */
export async function loadModels() {
  const [detector, face, pose] = await Promise.all([
    loadModel(require("@/assets/models/face_detection_short_range.tflite")),
    loadModel(require("@/assets/models/face_landmark.tflite")),
    loadModel(require("@/assets/models/pose_landmark_lite.tflite")),
  ]);
  return { detector, face, pose };
}
