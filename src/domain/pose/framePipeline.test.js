import sharp from "sharp";

import { createFramePipeline, processFrame } from "./framePipeline";
import { getPitchDeg } from "./pitch";
import { createFlatDepthMap, readColorImage } from "../../../scripts/desk/imageViews";
import { recordModels } from "../../../scripts/desk/modelRecording";
import { renderPortraits, renderPortraitsToPng } from "../../../scripts/desk/renderPortraits";
import { loadModelsForTests } from "../../../tests/support/loadModelsForTests";

const models = loadModelsForTests();

function measureImage(image, depthMap = null) {
  return processFrame(createFramePipeline(models), { image, depthMap, timeMs: 0 });
}

async function renderDimmedPortrait(exposure) {
  const png = await renderPortraitsToPng([{}]);
  return readColorImage(await sharp(png).linear(exposure, 0).toBuffer());
}

describe("with real inference", () => {
  test("finds an upright face half a metre away in a photograph", async () => {
    const sample = measureImage(await renderPortraits([{ faceY: 320 }]));

    expect(sample).toMatchObject({ faceLost: false, hint: null });
    expect(sample.upAxis[1]).toBeCloseTo(-1, 1);
    expect(sample.faceDistanceM).toBeCloseTo(0.5, 1);
  });

  test("finds a face in dim light", async () => {
    expect(measureImage(await renderDimmedPortrait(0.15)).faceLost).toBe(false);
  });

  test("finds shoulders that are in view", async () => {
    expect(measureImage(await renderPortraits([{}])).shouldersDetected).toBe(true);
  });

  test("measures the face when the shoulders are below the frame", async () => {
    const sample = measureImage(await renderPortraits([{ faceY: 540 }]));

    expect(sample).toMatchObject({ faceLost: false, shouldersDetected: false });
  });

  test("runs the detector and the pose model once in two seconds of tracking", async () => {
    const { recordingModels, recording } = recordModels(models);
    const pipeline = createFramePipeline(recordingModels);
    const image = await renderPortraits([{}]);

    for (let timeMs = 0; timeMs < 4000; timeMs += 200) {
      processFrame(pipeline, { image, depthMap: null, timeMs });
    }

    expect([recording.detector.length, recording.pose.length]).toEqual([2, 2]);
  });

  test("runs the face model once for each further frame of a still face", async () => {
    const { recordingModels, recording } = recordModels(models);
    const pipeline = createFramePipeline(recordingModels);
    const image = await renderPortraits([{}]);
    processFrame(pipeline, { image, depthMap: null, timeMs: 0 });
    const acquisitionRunCount = recording.face.length;

    processFrame(pipeline, { image, depthMap: null, timeMs: 200 });
    processFrame(pipeline, { image, depthMap: null, timeMs: 400 });

    expect(recording.face).toHaveLength(acquisitionRunCount + 2);
  });

  test("loses the face in the first frame without it", async () => {
    const pipeline = createFramePipeline(models);
    processFrame(pipeline, { image: await renderPortraits([{}]), depthMap: null, timeMs: 0 });

    const image = await renderPortraits([]);

    expect(processFrame(pipeline, { image, depthMap: null, timeMs: 200 }).faceLost).toBe(true);
  });

  test("keeps no pixels after a frame", async () => {
    const pipeline = createFramePipeline(models);

    processFrame(pipeline, { image: await renderPortraits([{}]), depthMap: null, timeMs: 0 });

    expect(pipeline.faceTracker.faceRunner.tensor.values.some(Boolean)).toBe(false);
  });
});

describe("hints", () => {
  test.each([
    ["noFace", []],
    ["tooClose", [{ scale: 2.2, faceY: 320 }]],
    ["tooFar", [{ scale: 0.45, faceY: 320 }]],
  ])("says %s for the portraits %j", async (expectedHint, placements) => {
    expect(measureImage(await renderPortraits(placements)).hint).toBe(expectedHint);
  });

  test("says tooDark when darkness hides the face", async () => {
    expect(measureImage(await renderDimmedPortrait(0.004)).hint).toBe("tooDark");
  });
});

describe("depth", () => {
  let image;
  let flatEstimate;

  beforeAll(async () => {
    image = await renderPortraits([{ faceX: 240, faceY: 320 }]);
    flatEstimate = measureImage(image, createFlatDepthMap(0.55)).depthEstimate;
  });

  function measureWithDepthByRow(getDepthM) {
    const depthMap = createFlatDepthMap(0);
    const data = depthMap.data.map((_, index) => getDepthM(Math.floor(index / depthMap.width)));
    return measureImage(image, { ...depthMap, data }).depthEstimate;
  }

  test("gives the distance", () => {
    expect(flatEstimate.faceDistanceM).toBeCloseTo(0.55, 2);
  });

  test("reads a face whose top leans 10° towards the camera as a lowered chin", () => {
    const { forwardAxis } = measureWithDepthByRow((row) => 0.55 + (row - 80) * 0.0008);

    expect(getPitchDeg(forwardAxis, flatEstimate.upAxis)).toBeGreaterThan(7);
  });

  test("ignores the background beside the face", () => {
    const { forwardAxis } = measureWithDepthByRow((row) => (row > 95 ? 1.4 : 0.55));

    expect(Math.abs(getPitchDeg(forwardAxis, flatEstimate.upAxis))).toBeLessThan(3);
  });

  test.each([0, NaN])("gives no depth estimate when every reading is %d", (depthM) => {
    expect(measureWithDepthByRow(() => depthM)).toBeNull();
  });
});
