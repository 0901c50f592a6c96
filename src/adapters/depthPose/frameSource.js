// A frame source installs and removes the frame callback, which only works on the source's thread.

import { VisionCamera } from "react-native-vision-camera";
import { createWorkletRuntimeForThread } from "react-native-vision-camera-worklets";
import { scheduleOnRuntime } from "react-native-worklets";

import { createFrameHandler } from "./frameHandler";

function setColorCallback(frameOutput, handleFrame) {
  "worklet";
  const onFrame = (frame) => {
    handleFrame({ frame, uprightOrientation: "up" });
    return true;
  };
  frameOutput.setOnFrameCallback(handleFrame && onFrame);
}

function setSynchronizedCallback(synchronizer, handleFrame) {
  "worklet";
  const onFrames = (buffers) => {
    // A dropped buffer is left out, so an index does not tell the two apart.
    const frame = buffers.find((buffer) => "getPixelBuffer" in buffer);
    const depth = buffers.find((buffer) => "getDepthData" in buffer);
    // The synchroniser reports how the phone is held, although the frame is already upright.
    handleFrame({ frame, depth, uprightOrientation: frame?.orientation });
    return true;
  };
  synchronizer.setOnFramesCallback(handleFrame && onFrames);
}

/** Returns the source of `outputs`, colour and optionally depth, which a session has connected. */
export function createFrameSource(outputs, handlerOptions) {
  const hasDepth = outputs.length > 1;
  const source = hasDepth ? VisionCamera.createOutputSynchronizer(outputs) : outputs[0];
  const setCallback = hasDepth ? setSynchronizedCallback : setColorCallback;
  const runtime = createWorkletRuntimeForThread(source.thread);

  return {
    installCallback() {
      scheduleOnRuntime(runtime, () => {
        "worklet";
        setCallback(source, createFrameHandler(handlerOptions));
      });
    },
    removeCallback() {
      scheduleOnRuntime(runtime, () => {
        "worklet";
        setCallback(source, undefined);
      });
    },
  };
}
