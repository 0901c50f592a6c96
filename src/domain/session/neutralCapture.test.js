import { createNeutralCapture } from "./neutralCapture";
import { createPitchSamples } from "../../../tests/support/pitchSamples";

function runCapture(samples) {
  const capture = createNeutralCapture("earbud", 0);
  samples.forEach((sample) => capture.handleSample(sample, sample.t));
  return capture;
}

test("ignores the samples of the lead-in", () => {
  const capture = runCapture(
    createPitchSamples([
      [40, 3],
      [4, 6],
    ]),
  );

  expect(capture.getState().neutral).toMatchObject({ neutralPitch: 4, noise: 0 });
});

test("stores the mean and the standard deviation", () => {
  const samples = createPitchSamples([[0, 9]]).map(({ t }, index) => ({
    t,
    pitchDeg: index % 2 === 0 ? 8 : 12,
  }));

  expect(runCapture(samples).getState().neutral).toMatchObject({ neutralPitch: 10, noise: 2 });
});

test.each([15, 50])("lasts 5 s at %d Hz", (rateHz) => {
  const { samples } = runCapture(createPitchSamples([[0, 12]], rateHz)).getState();

  expect(samples.at(-1).t - samples[0].t).toBe(5000);
});

test("fails when the noise exceeds 3°", () => {
  const capture = runCapture(
    createPitchSamples([
      [0, 5.5],
      [7, 4],
    ]),
  );

  expect(capture.getState()).toEqual({ stage: "failed", cause: "movement" });
});

test("fails at a gap of over 1 s between samples", () => {
  const capture = runCapture(
    createPitchSamples([
      [0, 5],
      [null, 1.2],
      [0, 5],
    ]),
  );

  expect(capture.getState()).toEqual({ stage: "failed", cause: "gap" });
});

test("fails when samples stop arriving", () => {
  const capture = runCapture(createPitchSamples([[0, 5]]));

  capture.handleTick(6100);

  expect(capture.getState()).toEqual({ stage: "failed", cause: "gap" });
});

test("fails when the streaming earbud changes", () => {
  const samples = createPitchSamples([[0, 9]]).map((sample) => ({
    ...sample,
    earbudSide: sample.t < 5000 ? "left" : "right",
  }));

  expect(runCapture(samples).getState()).toEqual({ stage: "failed", cause: "gap" });
});
