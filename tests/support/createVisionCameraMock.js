import { Platform } from "react-native";

const COLOR_DEVICE = { position: "front", mediaTypes: ["video"] };
const DEPTH_DEVICE = { position: "front", mediaTypes: ["video", "depth"] };
const BACK_DEVICE = { position: "back", mediaTypes: ["video", "depth"] };

export const DEVICE_LISTS = {
  color: [BACK_DEVICE, COLOR_DEVICE],
  depth: [BACK_DEVICE, COLOR_DEVICE, DEPTH_DEVICE],
  backOnly: [BACK_DEVICE],
};

/** Returns `api`, which stands in for `VisionCamera`, and `camera`, the state of the hardware. */
export function createVisionCameraMock() {
  const camera = { devices: DEVICE_LISTS.color, isRunning: false };

  function createCallbackSource(setterName, callbackName) {
    const thread = { isCurrent: false };
    return {
      isHybridObject: true,
      thread,
      [setterName](callback) {
        if (!thread.isCurrent) throw new Error(`${setterName} must be called on its thread.`);
        camera[callbackName] = callback;
      },
    };
  }

  const session = {
    configure: jest.fn(async ([connection], sessionOptions) => {
      Object.assign(camera, { connection, sessionOptions });
    }),
    start: async () => (camera.isRunning = true),
    stop: async () => (camera.isRunning = false),
    addOnErrorListener: (listener) => (camera.onError = listener),
    addOnInterruptionStartedListener: (listener) => (camera.onInterruption = listener),
  };
  camera.session = session;

  const api = {
    cameraPermissionStatus: "authorized",
    requestCameraPermission: jest.fn(),
    createDeviceFactory: async () => ({
      cameraDevices: camera.devices,
      getDefaultCamera: (position) => camera.devices.find((device) => device.position === position),
    }),
    createCameraSession: async () => session,
    createFrameOutput: (options) => ({
      options,
      ...createCallbackSource("setOnFrameCallback", "onFrame"),
    }),
    createDepthFrameOutput: (options) => ({ options }),
    createOutputSynchronizer() {
      if (Platform.OS !== "ios") throw new Error("OutputSynchronizer is not available on Android.");
      if (!camera.connection) throw new Error("The outputs are not connected to the camera.");
      return createCallbackSource("setOnFramesCallback", "onFrames");
    },
    createOrientationManager: () => ({
      startOrientationUpdates: (listener) => (camera.onOrientation = listener),
      stopOrientationUpdates: () => (camera.onOrientation = undefined),
    }),
  };
  return { api, camera };
}
