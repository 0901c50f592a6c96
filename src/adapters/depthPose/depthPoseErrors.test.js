import { renderPortraits } from "../../../scripts/desk/renderPortraits";
import { DEVICE_LISTS } from "../../../tests/support/createVisionCameraMock";
import { createFrameMock } from "../../../tests/support/frameMocks";
import { setUpDepthPose } from "../../../tests/support/setUpDepthPose";

const failingModel = {
  runSync() {
    throw new Error("TFLite: Failed to run TFLite Model!");
  },
};
const models = { detector: failingModel, face: failingModel, pose: failingModel };

test("emits cameraDenied when started without permission", async () => {
  const { depthPose, errorCodes, VisionCamera } = setUpDepthPose(models);
  VisionCamera.cameraPermissionStatus = "denied";

  await depthPose.start();

  expect(errorCodes).toEqual(["cameraDenied"]);
});

test("emits noCamera when started without a front camera", async () => {
  const { depthPose, camera, errorCodes } = setUpDepthPose(models);
  camera.devices = DEVICE_LISTS.backOnly;

  await depthPose.start();

  expect(errorCodes).toEqual(["noCamera"]);
});

test("emits modelFailed when a model does not load", async () => {
  const { depthPose, errorCodes, loadTensorflowModel } = setUpDepthPose(models);
  loadTensorflowModel.mockRejectedValueOnce(new Error("Failed to create TFLite model from data!"));

  await depthPose.start();

  expect(errorCodes).toEqual(["modelFailed"]);
});

test("loads the models again on the start() after a failure", async () => {
  const { depthPose, camera, loadTensorflowModel } = setUpDepthPose(models);
  loadTensorflowModel.mockRejectedValueOnce(new Error("Failed to create TFLite model from data!"));
  await depthPose.start();

  await depthPose.start();

  expect(camera.isRunning).toBe(true);
});

test("emits cameraBusy when the session cannot be configured", async () => {
  const { depthPose, camera, errorCodes } = setUpDepthPose(models);
  camera.session.configure.mockRejectedValue(new Error("The camera is in use."));

  await depthPose.start();

  expect(errorCodes).toEqual(["cameraBusy"]);
});

test.each([
  ["video-device-in-use-by-another-client", ["cameraBusy"]],
  ["unknown", ["cameraBusy"]],
  ["video-device-not-available-in-background", []],
])("answers the interruption %s with the errors %j", async (reason, expectedCodes) => {
  const { depthPose, camera, errorCodes } = setUpDepthPose(models);
  await depthPose.start();

  camera.onInterruption(reason);

  expect(errorCodes).toEqual(expectedCodes);
});

test("restarts a camera that has failed on the next start()", async () => {
  const { depthPose, camera } = setUpDepthPose(models);
  await depthPose.start();
  camera.isRunning = false;
  camera.onError(new Error("Media services were reset."));

  await depthPose.start();

  expect(camera.isRunning).toBe(true);
});

describe.each([
  ["inference throws", {}],
  ["the pixel format is unsupported", { pixelFormat: "private" }],
])("when %s", (_, frameOptions) => {
  async function deliverFrameTwice() {
    const { depthPose, camera, errorCodes } = setUpDepthPose(models);
    const frame = createFrameMock(await renderPortraits([]), frameOptions);
    await depthPose.start();
    camera.onFrame(frame);
    camera.onFrame(frame);
    return { frame, errorCodes };
  }

  test("emits modelFailed once", async () => {
    const { errorCodes } = await deliverFrameTwice();

    expect(errorCodes).toEqual(["modelFailed"]);
  });

  test("disposes each frame", async () => {
    const { frame } = await deliverFrameTwice();

    expect(frame.dispose).toHaveBeenCalledTimes(2);
  });
});
