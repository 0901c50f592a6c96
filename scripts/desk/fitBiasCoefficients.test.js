import { correctBias, getBiasFeatures } from "@/domain/pose/biasCorrection";
import { measureHead } from "@/domain/pose/headGeometry";
import { getPitchDeg } from "@/domain/pose/pitch";
import { getVectorLength } from "@/domain/pose/vector";

import { fitBiasCoefficients } from "./fitBiasCoefficients";
import { createSeededRandom } from "../../dev/seededRandom";
import { HEAD_DISTANCE_M, projectHead } from "../../tests/support/projectHead";

const BIASED_Z_FLATTENING = 0.6;

function observePose(pose) {
  const points = projectHead(pose, BIASED_Z_FLATTENING);
  const head = measureHead(points);
  const label = { pitchDeg: pose.pitchDeg, faceDistanceM: HEAD_DISTANCE_M };
  return { head, features: getBiasFeatures(head, points), label };
}

function observePair(pose) {
  return {
    observation: observePose(pose),
    reference: observePose({ ...pose, pitchDeg: 0, yawDeg: 0 }),
  };
}

const { getInteger } = createSeededRandom(1);
const coefficients = fitBiasCoefficients(
  Array.from({ length: 300 }, () =>
    observePair({
      pitchDeg: getInteger(-10, 30),
      yawDeg: getInteger(-40, 40),
      cameraBelowDeg: getInteger(0, 30),
    }),
  ),
);

function measureCorrectedChange(pose) {
  const { observation, reference } = observePair(pose);
  const head = correctBias(observation.head, observation.features, coefficients);
  const referenceHead = correctBias(reference.head, reference.features, coefficients);
  return {
    pitchDeg: getPitchDeg(head.forwardAxis, referenceHead.upAxis),
    distanceM: getVectorLength(head.facePosition) - getVectorLength(referenceHead.facePosition),
  };
}

describe("for a model whose faces are far too flat, the fitted coefficients", () => {
  test("restore the size of a nod", () => {
    const { pitchDeg } = measureCorrectedChange({ pitchDeg: 25, cameraBelowDeg: 15 });

    expect(pitchDeg).toBeCloseTo(25, 0);
  });

  test("keep a turn level", () => {
    const { pitchDeg } = measureCorrectedChange({ pitchDeg: 0, yawDeg: 35, cameraBelowDeg: 25 });

    expect(pitchDeg).toBeCloseTo(0, 0);
  });

  test("keep the distance during a turn", () => {
    const { distanceM } = measureCorrectedChange({ pitchDeg: 0, yawDeg: 35, cameraBelowDeg: 25 });

    expect(distanceM).toBeCloseTo(0, 2);
  });
});
