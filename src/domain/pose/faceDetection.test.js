import { decodeFaceCrops } from "./faceDetection";

const SEARCH_CROP = { centerX: 64, centerY: 64, sizePx: 128, angleRad: 0 };

function decodeBoxes(boxes) {
  const coordinates = new Float32Array(896 * 16);
  const logits = new Float32Array(896).fill(-10);
  for (const { anchorIndex, sizePx = 20, logit = 1, eyes = [-5, 0, 5, 0] } of boxes) {
    coordinates.set([0, 0, sizePx, sizePx, ...eyes], anchorIndex * 16);
    logits[anchorIndex] = logit;
  }
  return decodeFaceCrops({ coordinates, scores: logits }, SEARCH_CROP);
}

test.each([
  [0, 4, 4],
  [34, 12, 12],
  [511, 124, 124],
  [512, 8, 8],
  [895, 120, 120],
])("centres anchor %i on (%i, %i)", (anchorIndex, centerX, centerY) => {
  expect(decodeBoxes([{ anchorIndex }])).toMatchObject([{ centerX, centerY }]);
});

test("ignores a box that scores under 0.5", () => {
  expect(decodeBoxes([{ anchorIndex: 0, logit: -0.1 }])).toEqual([]);
});

test("lists the largest face first, whatever its score", () => {
  const crops = decodeBoxes([
    { anchorIndex: 0, sizePx: 10, logit: 5 },
    { anchorIndex: 895, sizePx: 40, logit: 1 },
  ]);

  expect(crops.map((crop) => crop.sizePx)).toEqual([60, 15]);
});

test("keeps only the best-scoring box of one face", () => {
  const crops = decodeBoxes([
    { anchorIndex: 0, sizePx: 40, logit: 1 },
    { anchorIndex: 2, sizePx: 30, logit: 5 },
  ]);

  expect(crops.map((crop) => crop.sizePx)).toEqual([45]);
});

test("rotates the crop to the line between the eyes", () => {
  const [crop] = decodeBoxes([{ anchorIndex: 0, eyes: [-5, -5, 5, 5] }]);

  expect(crop.angleRad).toBeCloseTo(0.785, 3);
});
