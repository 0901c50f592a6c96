import BIAS_COEFFICIENTS from "./biasCoefficients.json";
import { correctBias, getBiasFeatures } from "./biasCorrection";
import { measureHead } from "./headGeometry";
import { getPitchDeg } from "./pitch";
import { DEG_PER_RAD } from "./vector";
import { projectHead } from "../../../tests/support/projectHead";

const LEVEL_HEAD = { upAxis: [0, -1, 0], forwardAxis: [0, 0, -1], facePosition: [0, 0, 0.5] };

function correctLevelHead({ pitch = 0, roll = 0, scale = 0 }) {
  return correctBias(LEVEL_HEAD, [1], { pitch: [pitch], roll: [roll], scale: [scale] });
}

test("a positive pitch raises the chin", () => {
  const { forwardAxis } = correctLevelHead({ pitch: 3 / DEG_PER_RAD });

  expect(getPitchDeg(forwardAxis, LEVEL_HEAD.upAxis)).toBeCloseTo(-3, 1);
});

test("a positive roll tilts the head to its left, which is the image's right", () => {
  expect(correctLevelHead({ roll: 0.05 }).upAxis[0]).toBeCloseTo(0.05);
});

test("a scale of 0.1 adds a tenth to the distance", () => {
  expect(correctLevelHead({ scale: 0.1 }).facePosition[2]).toBeCloseTo(0.55);
});

test.each(["pitch", "roll", "scale"])("the app has a %s coefficient for each feature", (name) => {
  const points = projectHead({});

  expect(BIAS_COEFFICIENTS[name]).toHaveLength(getBiasFeatures(measureHead(points), points).length);
});
