import { Platform } from "react-native";

import { measureStill } from "../../../scripts/desk/measureStill";
import { renderPortraits } from "../../../scripts/desk/renderPortraits";
import { DEVICE_LISTS } from "../../../tests/support/createVisionCameraMock";
import { createDepthMock, createFrameMock } from "../../../tests/support/frameMocks";
import { loadModelsForTests } from "../../../tests/support/loadModelsForTests";
import { setUpDepthPose } from "../../../tests/support/setUpDepthPose";

const models = loadModelsForTests();
let image;

beforeAll(async () => {
  image = await renderPortraits([{}]);
});

async function startCamera(devices = DEVICE_LISTS.color) {
  const { depthPose, camera, samples } = setUpDepthPose(models);
  camera.devices = devices;
  await depthPose.start();
  return { camera, samples };
}

describe.each(["rgb-bgra-8-bit", "rgb-rgba-8-bit"])("padded %s frames", (pixelFormat) => {
  const layouts = ["up", "right", "down", "left"].flatMap((orientation) => [
    { orientation, isMirrored: false },
    { orientation, isMirrored: true },
  ]);

  test.each(layouts)("give the upright image's sample when %j", async (layout) => {
    const { camera, samples } = await startCamera();

    camera.onFrame(createFrameMock(image, { pixelFormat, ...layout }));

    expect(samples).toEqual([{ ...measureStill(models, { image })[0], faceLost: false }]);
  });
});

test("uses the focal length that the camera reports", async () => {
  const { camera, samples } = await startCamera();
  const cameraIntrinsicMatrix = [1500, 0, 0, 0, 1500, 0, 240, 320, 1];

  camera.onFrame(createFrameMock(image, { cameraIntrinsicMatrix }));

  expect(samples[0].hint).toBe("tooFar");
});

test("lets only a few numbers leave the camera's thread", async () => {
  const { camera, samples } = await startCamera();

  camera.onFrame(createFrameMock(image));

  expect(JSON.stringify(samples[0]).match(/[\d.]+/g)).toHaveLength(15);
});

describe("a second of frames at 25 Hz", () => {
  async function deliverFrames() {
    const { camera, samples } = await startCamera();
    const frame = createFrameMock(image);
    for (let index = 0; index < 25; index++) {
      camera.onFrame(frame);
      jest.advanceTimersByTime(40);
    }
    return { frame, samples };
  }

  test("gives five samples", async () => {
    const { samples } = await deliverFrames();

    expect(samples.map((sample) => sample.t)).toEqual([0, 200, 400, 600, 800]);
  });

  test("is disposed in full, skipped frames included", async () => {
    const { frame } = await deliverFrames();

    expect(frame.dispose).toHaveBeenCalledTimes(25);
  });
});

test("connects a depth output on iOS only", async () => {
  const { camera } = await startCamera(DEVICE_LISTS.depth);

  expect(camera.connection.outputs).toHaveLength(Platform.select({ ios: 2, android: 1 }));
});

if (Platform.OS === "ios") {
  describe("with a depth camera", () => {
    test("measures the face from depth", async () => {
      const { camera, samples } = await startCamera(DEVICE_LISTS.depth);

      camera.onFrames([createFrameMock(image), createDepthMock(0.7).depth]);

      expect(samples[0].depthEstimate.facePosition[2]).toBeCloseTo(0.7, 3);
    });

    test("does not rotate a frame that iOS has already turned upright", async () => {
      const { camera, samples } = await startCamera(DEVICE_LISTS.depth);
      const frame = { ...createFrameMock(image), orientation: "left" };

      camera.onFrames([frame, createDepthMock(0.7, "left").depth]);

      expect(samples[0].upAxis[1]).toBeLessThan(-0.8);
    });

    test("disposes the frame, the depth and the converted depth", async () => {
      const { camera } = await startCamera(DEVICE_LISTS.depth);
      const frame = createFrameMock(image);
      const { depth, convertedDepth } = createDepthMock(0.7);

      camera.onFrames([frame, depth]);

      const buffers = [frame, depth, convertedDepth];
      expect(buffers.map((buffer) => buffer.dispose.mock.calls.length)).toEqual([1, 1, 1]);
    });

    test("measures from landmarks when the depth was dropped", async () => {
      const { camera, samples } = await startCamera(DEVICE_LISTS.depth);

      camera.onFrames([createFrameMock(image)]);

      expect(samples).toMatchObject([{ faceLost: false, depthEstimate: null }]);
    });

    test("disposes depth whose frame was dropped", async () => {
      const { camera } = await startCamera(DEVICE_LISTS.depth);
      const { depth } = createDepthMock(0.7);

      camera.onFrames([depth]);

      expect(depth.dispose).toHaveBeenCalledTimes(1);
    });
  });
}
