const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKitPromise;

/** React Native's test environment plus the CanvasKit global that Skia's Jest mock draws with. */
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
