import { AppState } from "react-native";
import { loadTensorflowModel } from "react-native-fast-tflite";
import { VisionCamera } from "react-native-vision-camera";

import { createDepthPose } from "@/adapters/depthPose/depthPose";

import { createVisionCameraMock } from "./createVisionCameraMock";

jest.mock("react-native-worklets", () => require("./workletsMock"));
jest.mock("react-native-vision-camera-worklets", () => ({
  createWorkletRuntimeForThread: (thread) => ({ thread }),
}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: {},
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
}));
jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { loadAsync: async (assetModule) => [{ localUri: `file:///${assetModule}` }] },
}));
jest.mock("@/assets/models/face_detection_short_range.tflite", () => "detector");
jest.mock("@/assets/models/face_landmark.tflite", () => "face");
jest.mock("@/assets/models/pose_landmark_lite.tflite", () => "pose");

/** Creates the real adapter over a mock camera and `models`, and collects what it emits. */
export function setUpDepthPose(models) {
  const { api, camera } = createVisionCameraMock();
  Object.assign(VisionCamera, api);
  loadTensorflowModel.mockReset().mockImplementation(async ({ url }) => ({
    isHybridObject: true,
    ...models[url.replace("file:///", "")],
  }));

  const appStateListeners = new Set();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  async function setAppState(appState) {
    AppState.currentState = appState;
    await Promise.all([...appStateListeners].map((listener) => listener(appState)));
  }

  const depthPose = createDepthPose();
  const samples = [];
  const errorCodes = [];
  depthPose.on("sample", (sample) => samples.push(sample));
  depthPose.on("error", (code) => errorCodes.push(code));
  return { depthPose, camera, samples, errorCodes, setAppState, VisionCamera, loadTensorflowModel };
}
