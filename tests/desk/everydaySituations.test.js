import sharp from "sharp";

import { measureDeskSample } from "@/domain/desk/deskOffset";
import { createFramePipeline, processFrame } from "@/domain/pose/framePipeline";
import { getHeadAxes } from "@/domain/pose/headGeometry";

import { createFakeDeskSample } from "../../dev/fakeDepthPose";
import { readColorImage } from "../../scripts/desk/imageViews";
import { calibrateOnSamples } from "../../scripts/desk/measureStill";
import { renderPortraits, renderPortraitsToPng } from "../../scripts/desk/renderPortraits";
import { loadModelsForTests } from "../support/loadModelsForTests";
import { projectHead } from "../support/projectHead";

const USER = { faceX: 240, faceY: 340 };
const PASSER_BY = { scale: 0.55, faceX: 370, faceY: 130 };
const models = loadModelsForTests();

/** Calibrates on the user. The result shows an image to the same pipeline and measures it. */
async function startSession() {
  const pipeline = createFramePipeline(models);
  let timeMs = 0;
  const showImage = (image, durationMs) =>
    Array.from({ length: durationMs / 200 }, () =>
      processFrame(pipeline, { image, depthMap: null, timeMs: (timeMs += 200) }),
    );
  const { calibration, baseline } = calibrateOnSamples(
    showImage(await renderPortraits([USER]), 1000),
  );

  return (image) => {
    const sample = showImage(image, 2200).at(-1);
    return { sample, measurement: measureDeskSample(sample, calibration, baseline) };
  };
}

test("a head that moves forward while level passes the default threshold", async () => {
  const measureImage = await startSession();

  const { measurement } = measureImage(await renderPortraits([{ ...USER, scale: 1.25 }]));

  expect(measurement.offsetDeg).toBeGreaterThan(12);
});

test("a turn to a second monitor is no nod, although the phone is below eye level", () => {
  const createSample = (yawDeg) => ({
    ...createFakeDeskSample(),
    ...getHeadAxes(projectHead({ yawDeg, cameraBelowDeg: 30 })),
  });
  const { calibration, baseline } = calibrateOnSamples([createSample(0)]);

  const { offsetDeg } = measureDeskSample(createSample(45), calibration, baseline);

  expect(offsetDeg).toBeCloseTo(0, 1);
});

test("a half-shadowed face is found and measured", async () => {
  const measureImage = await startSession();
  const background = { r: 0, g: 0, b: 0, alpha: 0.8 };
  const shadow = { create: { width: USER.faceX, height: 640, channels: 4, background } };
  const png = await sharp(await renderPortraitsToPng([USER]))
    .composite([{ input: shadow, left: 0, top: 0 }])
    .toBuffer();
  measureImage(await renderPortraits([]));

  const { measurement } = measureImage(await readColorImage(png));

  expect(Math.abs(measurement.offsetDeg)).toBeLessThan(5);
});

describe("a passer-by", () => {
  test("does not replace the user", async () => {
    const measureImage = await startSession();

    const { measurement } = measureImage(await renderPortraits([PASSER_BY, USER]));

    expect(Math.abs(measurement.offsetDeg)).toBeLessThan(2);
  });

  test("is not taken for a user who has left the desk", async () => {
    const measureImage = await startSession();

    const result = measureImage(await renderPortraits([PASSER_BY]));

    expect(result).toMatchObject({ sample: { faceLost: false }, measurement: null });
  });

  test("is dropped when the user sits down again", async () => {
    const measureImage = await startSession();
    measureImage(await renderPortraits([PASSER_BY]));

    const { measurement } = measureImage(await renderPortraits([PASSER_BY, USER]));

    expect(Math.abs(measurement.offsetDeg)).toBeLessThan(2);
  });
});
