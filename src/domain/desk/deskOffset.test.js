import { createDeskBaseline } from "./deskBaseline";
import { measureDeskSample } from "./deskOffset";
import { createFakeDeskSample } from "../../../dev/fakeDepthPose";
import { calibrateOnSamples } from "../../../scripts/desk/measureStill";

/** The depth estimator reads 4° more pitch and 5 cm less distance than the landmarks do. */
function createDepthSample({ pitchDeg = 0, leanM = 0, headDropM = 0, shouldersForwardM = 0 } = {}) {
  const estimate = createFakeDeskSample({ pitchDeg: pitchDeg + 4, leanM: leanM + 0.05 });
  return {
    ...createFakeDeskSample({ pitchDeg, leanM }),
    depthEstimate: {
      ...estimate,
      facePosition: [0, headDropM, estimate.faceDistanceM],
      shoulderPosition: [0, 0.2, 0.6 - shouldersForwardM],
    },
  };
}

function measureAgainst(neutralSample, sample) {
  const { calibration, baseline } = calibrateOnSamples([neutralSample]);
  return measureDeskSample(sample, calibration, baseline);
}

const measurePosture = (posture) =>
  measureAgainst(createFakeDeskSample(), createFakeDeskSample(posture));
const measureWithDepth = (posture) =>
  measureAgainst(createDepthSample(), createDepthSample(posture));

describe("pitch", () => {
  test("is relative to the calibrated position", () => {
    const { offsetDeg } = measureAgainst(
      createFakeDeskSample({ pitchDeg: -25 }),
      createFakeDeskSample({ pitchDeg: -10 }),
    );

    expect(offsetDeg).toBeCloseTo(15);
  });

  test("does not step when depth drops out", () => {
    const sample = createDepthSample({ pitchDeg: 10 });

    const offsetsDeg = [sample, { ...sample, depthEstimate: null }].map(
      (item) => measureAgainst(createDepthSample(), item).offsetDeg,
    );

    expect(offsetsDeg).toEqual([expect.closeTo(10), expect.closeTo(10)]);
  });

  test("ignores depth that the calibration did not have", () => {
    expect(measureAgainst(createFakeDeskSample(), createDepthSample()).offsetDeg).toBeCloseTo(0);
  });
});

describe("lean", () => {
  test.each([
    [{ leanM: 0.059 }, 0],
    [{ leanM: 0.075 }, 12.1],
    [{ leanM: 0.075, pitchDeg: 20 }, 20],
    [{ leanM: 0.03, pitchDeg: -10 }, -10],
    [{ leanM: -0.1 }, 0],
  ])("measures %j as %d°", (posture, expectedOffsetDeg) => {
    expect(measurePosture(posture).offsetDeg).toBeCloseTo(expectedOffsetDeg, 1);
  });

  test("does not count a chair that was pulled in", () => {
    expect(measureWithDepth({ leanM: 0.1, shouldersForwardM: 0.1 })).toEqual({
      offsetDeg: expect.closeTo(0),
      shouldersFlag: false,
    });
  });

  test("counts a head that came farther than the shoulders", () => {
    expect(measureWithDepth({ leanM: 0.1, shouldersForwardM: 0.06 }).offsetDeg).toBeCloseTo(
      15.9,
      1,
    );
  });

  test("counts a head that dropped while the shoulders came along", () => {
    const { offsetDeg } = measureWithDepth({ leanM: 0.1, shouldersForwardM: 0.1, headDropM: 0.05 });

    expect(offsetDeg).toBeCloseTo(15.9, 1);
  });
});

describe("shoulders", () => {
  test.each([
    [{ pitchDeg: 20 }, false],
    [{ areShouldersDropped: true }, true],
    [{ areShouldersDropped: true, areShouldersVisible: false }, false],
  ])("flags %j as %s", (posture, expectedFlag) => {
    expect(measurePosture(posture).shouldersFlag).toBe(expectedFlag);
  });

  test("flags shoulders that came forward", () => {
    expect(measureWithDepth({ leanM: 0.1, shouldersForwardM: 0.06 }).shouldersFlag).toBe(true);
  });
});

describe("presence", () => {
  const { calibration } = calibrateOnSamples([createFakeDeskSample()]);
  const distantSample = createFakeDeskSample({ leanM: -0.34 });

  test("is null without a face", () => {
    expect(measurePosture({ hint: "noFace" })).toBeNull();
  });

  test("accepts a face just within 1.6 times the baseline distance", () => {
    expect(measurePosture({ leanM: -0.32 })).not.toBeNull();
  });

  test("is null for a face beyond 1.6 times the baseline distance", () => {
    expect(measureAgainst(createFakeDeskSample(), distantSample)).toBeNull();
  });

  test("has no distance limit without a baseline", () => {
    expect(measureDeskSample(distantSample, calibration, null)).not.toBeNull();
  });

  test("uses the calibrated distance when the baseline saw no face", () => {
    const baseline = createDeskBaseline([createFakeDeskSample({ hint: "noFace" })], calibration);

    expect(measureDeskSample(distantSample, calibration, baseline)).toBeNull();
  });
});
