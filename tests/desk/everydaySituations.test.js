import path from "node:path";

import sharp from "sharp";

import { measureDeskSample } from "@/domain/desk/deskOffset";
import { createFramePipeline, processFrame } from "@/domain/pose/framePipeline";
import { getHeadAxes } from "@/domain/pose/headGeometry";
import { getMean } from "@/utils/statistics";

import { createFakeDeskSample } from "../../dev/fakeDepthPose";
import { readColorImage, readDepthMap } from "../../scripts/desk/imageViews";
import { calibrateOnSamples, measureStill } from "../../scripts/desk/measureStill";
import { renderPortraits, renderPortraitsToPng } from "../../scripts/desk/renderPortraits";
import { loadModelsForTests } from "../support/loadModelsForTests";
import { projectHead } from "../support/projectHead";

const AVATAR_DIRECTORY = path.join(__dirname, "..", "fixtures", "avatars");
const USER = { faceX: 240, faceY: 340 };
const PASSER_BY = { scale: 0.55, faceX: 370, faceY: 130 };
const models = loadModelsForTests();

/** Calibrates on `neutralImage`. The result returns each sample of an image and its measurement. */
function startTracking(neutralImage) {
  const pipeline = createFramePipeline(models);
  let timeMs = 0;
  const showImage = (image, durationMs) =>
    Array.from({ length: durationMs / 200 }, () =>
      processFrame(pipeline, { image, depthMap: null, timeMs: (timeMs += 200) }),
    );
  const { calibration, baseline } = calibrateOnSamples(showImage(neutralImage, 1000));

  return (image, durationMs) =>
    showImage(image, durationMs).map((sample) => ({
      sample,
      measurement: measureDeskSample(sample, calibration, baseline),
    }));
}

/** Calibrates on the user. The result shows an image to the same pipeline and measures it. */
async function startSession() {
  const trackImage = startTracking(await renderPortraits([USER]));
  return (image) => trackImage(image, 2200).at(-1);
}

function readAvatarImage(scene, pose) {
  return readColorImage(path.join(AVATAR_DIRECTORY, `${scene}-${pose}.jpg`));
}

/** Returns the mean offset from the fourth to the eighth second for which `pose` is held. */
async function measureHeldOffsetDeg(scene, pose) {
  const trackImage = startTracking(await readAvatarImage(scene, "neutral"));
  const image = await readAvatarImage(scene, pose);
  trackImage(image, 4000);
  return getMean(trackImage(image, 4000).map(({ measurement }) => measurement.offsetDeg));
}

test("a head that moves forward while level passes the default threshold", async () => {
  const measureImage = await startSession();

  const { measurement } = measureImage(await renderPortraits([{ ...USER, scale: 1.25 }]));

  expect(measurement.offsetDeg).toBeGreaterThan(12);
});

describe("a turn to a second monitor", () => {
  test("is no nod with exact landmarks, although the phone is below eye level", () => {
    const createSample = (yawDeg) => ({
      ...createFakeDeskSample(),
      ...getHeadAxes(projectHead({ yawDeg, cameraBelowDeg: 30 })),
    });
    const { calibration, baseline } = calibrateOnSamples([createSample(0)]);

    const { offsetDeg } = measureDeskSample(createSample(45), calibration, baseline);

    expect(offsetDeg).toBeCloseTo(0, 1);
  });

  test("is no nod in a rendered image from below eye level", async () => {
    expect(Math.abs(await measureHeldOffsetDeg("low-camera", "turned"))).toBeLessThan(5);
  });

  test("stays under the default threshold while hair covers the cheek", async () => {
    expect(await measureHeldOffsetDeg("long-hair", "turned")).toBeLessThan(12);
  });

  test("is measured without depth when the depth shows hair instead of the cheek", async () => {
    const image = await readAvatarImage("covered-cheek", "turned");
    const depthMap = await readDepthMap(
      path.join(AVATAR_DIRECTORY, "covered-cheek-turned-depth.png"),
    );

    const sample = measureStill(models, { image, depthMap }).at(-1);

    expect(sample).toMatchObject({ faceLost: false, depthEstimate: null });
  });

  test("passes the default threshold with a nod of 20°", async () => {
    expect(await measureHeldOffsetDeg("low-camera", "turned-nodding")).toBeGreaterThan(12);
  });

  test("does not hide a part of a nod of 23°", async () => {
    const offsetDeg = await measureHeldOffsetDeg("level-camera", "turned-nodding");

    expect(Math.abs(offsetDeg - 23)).toBeLessThan(4);
  });
});

test("an open mouth does not bring the face closer", async () => {
  const expectedChangeM = -0.009;
  const measureDistanceM = async (pose) =>
    measureStill(models, { image: await readAvatarImage("expression", pose) }).at(-1).faceDistanceM;

  const changeM = (await measureDistanceM("open-mouth")) - (await measureDistanceM("neutral"));

  expect(Math.abs(changeM - expectedChangeM)).toBeLessThan(0.015);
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
