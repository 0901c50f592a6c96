import { Platform } from "react-native";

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
