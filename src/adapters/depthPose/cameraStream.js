import { Platform } from "react-native";
import { CommonResolutions, VisionCamera } from "react-native-vision-camera";

import { findFrontCamera, hasDepthStream } from "./cameraAccess";
import { createFrameSource } from "./frameSource";

// Twice the sample rate: a slower camera would blur dim scenes with long exposures.
const CAMERA_FPS = 10;
const BACKGROUND_INTERRUPTION = "video-device-not-available-in-background";

function createOutputs(device) {
  const commonOptions = {
    targetResolution: CommonResolutions.VGA_4_3,
    // iOS derives `orientation` the same way for the front and back cameras, which rotate in
    // opposite directions. Having it rotate the buffers leaves nothing to interpret.
    enablePhysicalBufferRotation: Platform.OS === "ios",
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
  };
  const frameOutput = VisionCamera.createFrameOutput({
    ...commonOptions,
    pixelFormat: "rgb",
    enableCameraMatrixDelivery: true,
    enablePreviewSizedOutputBuffers: false,
  });
  if (!hasDepthStream(device)) return [frameOutput];
  // Filtering fills holes with interpolated values, which would bias the fit.
  const depthOptions = { ...commonOptions, enableFiltering: false };
  return [frameOutput, VisionCamera.createDepthFrameOutput(depthOptions)];
}

async function createSession(device, outputs) {
  const session = await VisionCamera.createCameraSession(false);
  const connection = {
    input: device,
    outputs: outputs.map((output) => ({ output, mirrorMode: "off" })),
    constraints: [...outputs.map((output) => ({ resolutionBias: output })), { fps: CAMERA_FPS }],
  };
  await session.configure([connection], { allowHapticsAndSystemSoundsPlayback: true });
  return session;
}

/** Configures the front camera without a preview. It delivers samples from start() to stop(). */
export async function createCameraStream({ models, onSample, onError }) {
  const device = await findFrontCamera();
  const outputs = createOutputs(device);
  const session = await createSession(device, outputs);
  const frameSource = createFrameSource(outputs, { models, onSample, onError });
  const orientationManager = VisionCamera.createOrientationManager("device");

  // Both systems restart an interrupted camera by themselves.
  session.addOnInterruptionStartedListener((reason) => {
    if (reason !== BACKGROUND_INTERRUPTION) onError("cameraBusy");
  });
  session.addOnErrorListener(() => onError("cameraBusy"));

  function setOutputOrientation(orientation) {
    for (const output of outputs) output.outputOrientation = orientation;
  }

  return {
    async start() {
      frameSource.installCallback();
      orientationManager.startOrientationUpdates(setOutputOrientation);
      await session.start();
    },
    async stop() {
      frameSource.removeCallback();
      orientationManager.stopOrientationUpdates();
      await session.stop();
    },
  };
}
