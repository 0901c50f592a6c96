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

const BUFFER_POSITIONS = {
  up: (x, y) => [x, y],
  right: (x, y, { height }) => [height - 1 - y, x],
  down: (x, y, { width, height }) => [width - 1 - x, height - 1 - y],
  left: (x, y, { width }) => [y, width - 1 - x],
};

/** Encodes an upright RGBA `image` as a camera frame with padded rows. */
export function createFrameMock(image, options = {}) {
  const {
    pixelFormat = Platform.select({ ios: "rgb-bgra-8-bit", android: "rgb-rgba-8-bit" }),
    orientation = "up",
    isMirrored = false,
    cameraIntrinsicMatrix,
  } = options;
  const isSideways = orientation === "left" || orientation === "right";
  const [width, height] = isSideways ? [image.height, image.width] : [image.width, image.height];
  const bytesPerRow = width * 4 + 64;
  const bytes = new Uint8Array(bytesPerRow * height);
  const channelOrder = pixelFormat === "rgb-bgra-8-bit" ? [2, 1, 0, 3] : [0, 1, 2, 3];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const [column, row] = BUFFER_POSITIONS[orientation](x, y, image);
      const index = row * bytesPerRow + (isMirrored ? width - 1 - column : column) * 4;
      for (let channel = 0; channel < 4; channel++) {
        bytes[index + channel] = image.data[(y * image.width + x) * 4 + channelOrder[channel]];
      }
    }
  }
  return {
    width,
    height,
    bytesPerRow,
    pixelFormat,
    orientation,
    isMirrored,
    cameraIntrinsicMatrix,
    getPixelBuffer: () => bytes.buffer,
    dispose: jest.fn(),
  };
}

/** Returns a disparity frame of a wall at `depthM`, and the frame that converting it gives. */
export function createDepthMock(depthM, orientation = "up") {
  const layout = { width: 120, height: 160, bytesPerRow: 512, orientation, isMirrored: false };
  const depthsM = new Float32Array(128 * 160).map((_, index) => (index % 128 < 120 ? depthM : NaN));
  const convertedDepth = { ...layout, getDepthData: () => depthsM.buffer, dispose: jest.fn() };
  const depth = {
    getDepthData: () => new ArrayBuffer(0),
    convert: (pixelFormat) => ({ "depth-32-bit": convertedDepth })[pixelFormat],
    dispose: jest.fn(),
  };
  return { depth, convertedDepth };
}
