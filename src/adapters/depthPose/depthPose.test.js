import { renderPortraits } from "../../../scripts/desk/renderPortraits";
import { DEVICE_LISTS } from "../../../tests/support/createVisionCameraMock";
import { createFrameMock } from "../../../tests/support/frameMocks";
import { loadModelsForTests } from "../../../tests/support/loadModelsForTests";
import { setUpDepthPose } from "../../../tests/support/setUpDepthPose";

const models = loadModelsForTests();

describe("status", () => {
  test.each([
    ["authorized", "available"],
    ["not-determined", "cameraPrompt"],
    ["denied", "cameraDenied"],
    ["restricted", "cameraDenied"],
  ])("reports the permission %s as %s", async (permission, expectedStatus) => {
    const { depthPose, VisionCamera } = setUpDepthPose(models);
    VisionCamera.cameraPermissionStatus = permission;

    expect(await depthPose.getStatus()).toBe(expectedStatus);
  });

  test("reports noCamera without a front camera", async () => {
    const { depthPose, camera } = setUpDepthPose(models);
    camera.devices = DEVICE_LISTS.backOnly;

    expect(await depthPose.getStatus()).toBe("noCamera");
  });

  test.each([
    [true, "available"],
    [false, "cameraDenied"],
  ])("resolves the prompt's answer %s to %s", async (isGranted, expectedStatus) => {
    const { depthPose, VisionCamera } = setUpDepthPose(models);
    VisionCamera.cameraPermissionStatus = "not-determined";
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

    expect(await depthPose.requestPermission()).toBe(expectedStatus);
  });
});

describe("life cycle", () => {
  test("runs the camera after start()", async () => {
    const { depthPose, camera } = setUpDepthPose(models);

    await depthPose.start();

    expect(camera.isRunning).toBe(true);
  });

  test("keeps haptics working while the camera runs", async () => {
    const { depthPose, camera } = setUpDepthPose(models);

    await depthPose.start();

    expect(camera.sessionOptions).toEqual({ allowHapticsAndSystemSoundsPlayback: true });
  });

  test("releases the camera, its callback and the accelerometer on stop()", async () => {
    const { depthPose, camera } = setUpDepthPose(models);
    await depthPose.start();

    await depthPose.stop();

    expect(camera).toMatchObject({
      isRunning: false,
      onFrame: undefined,
      onOrientation: undefined,
    });
  });

  test("leaves the camera off when stop() arrives while it is being configured", async () => {
    const { depthPose, camera } = setUpDepthPose(models);
    camera.session.configure.mockImplementation(async () => {
      depthPose.stop();
    });

    await depthPose.start();

    expect(camera.isRunning).toBe(false);
  });

  test("runs after start(), stop() and start() in quick succession", async () => {
    const { depthPose, camera } = setUpDepthPose(models);

    await Promise.all([depthPose.start(), depthPose.stop(), depthPose.start()]);

    expect(camera.isRunning).toBe(true);
  });

  test("loads each model once", async () => {
    const { depthPose, loadTensorflowModel } = setUpDepthPose(models);

    await depthPose.start();
    await depthPose.stop();
    await depthPose.start();

    expect(loadTensorflowModel).toHaveBeenCalledTimes(3);
  });

  test("follows the phone when it is stood on its side", async () => {
    const { depthPose, camera } = setUpDepthPose(models);
    await depthPose.start();

    camera.onOrientation("left");

    expect(camera.connection.outputs[0].output.outputOrientation).toBe("left");
  });
});

describe("leaving the app", () => {
  test("stops the camera in the background", async () => {
    const { depthPose, camera, setAppState } = setUpDepthPose(models);
    await depthPose.start();

    await setAppState("background");

    expect(camera.isRunning).toBe(false);
  });

  test("detects the face again after the app returns to the foreground", async () => {
    const { depthPose, camera, samples, setAppState } = setUpDepthPose(models);
    await depthPose.start();
    await setAppState("background");

    await setAppState("active");
    camera.onFrame(createFrameMock(await renderPortraits([{}])));

    expect(camera.isRunning).toBe(true);
    expect(samples).toMatchObject([{ faceLost: false }]);
  });

  test("keeps a stopped camera off when the app returns", async () => {
    const { depthPose, camera, setAppState } = setUpDepthPose(models);
    await depthPose.start();
    await setAppState("background");
    await depthPose.stop();

    await setAppState("active");

    expect(camera.isRunning).toBe(false);
  });
});
