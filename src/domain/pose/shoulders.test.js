import { decodeShoulderPixels } from "./shoulders";

const IMAGE = { width: 480, height: 640 };
const BODY_CROP = { centerX: 256, centerY: 256, sizePx: 512, angleRad: 0 };

function decodeShoulders({ leftU = 200, leftVisibilityLogit = 3, bodyProbability = 0.9 }) {
  const coordinates = new Float32Array(39 * 5);
  coordinates.set([leftU, 150, 0, leftVisibilityLogit, 3, 50, 150, 0, 3, 3], 11 * 5);
  return decodeShoulderPixels({ coordinates, scores: [bodyProbability] }, BODY_CROP, IMAGE);
}

test("maps both shoulders to image pixels", () => {
  expect(decodeShoulders({})).toEqual([
    [400, 300],
    [100, 300],
  ]);
});

test("rejects a hidden shoulder", () => {
  expect(decodeShoulders({ leftVisibilityLogit: -1 })).toBeNull();
});

test("rejects a shoulder outside the image that the model calls visible", () => {
  expect(decodeShoulders({ leftU: 250 })).toBeNull();
});

test("rejects the shoulders when the model finds no body", () => {
  expect(decodeShoulders({ bodyProbability: 0.4 })).toBeNull();
});
