import fc from "fast-check";

import { createInputTensor, fillInputTensor } from "./crop";
import { createColorImage } from "./imageView";

function createGreyImage(rows) {
  const width = rows[0].length;
  const data = Uint8Array.from(rows.flat().flatMap((level) => [level, level, level]));
  const layout = { pixelStride: 3, rowStride: width * 3, quarterTurns: 0, isMirrored: false };
  return createColorImage({ data, width, height: rows.length, ...layout }, { isBgr: false });
}

const image = createGreyImage([
  [10, 20],
  [30, 200],
]);
const wholeImage = { centerX: 1, centerY: 1, sizePx: 2, angleRad: 0 };

function readLevels(crop, gain = 1) {
  const tensor = createInputTensor(2, 0);
  fillInputTensor(tensor, image, crop, gain);
  return [0, 3, 6, 9].map((index) => Math.round(tensor.values[index] * 255));
}

test("copies a crop that matches the image", () => {
  expect(readLevels(wholeImage)).toEqual([10, 20, 30, 200]);
});

test("rotates with the crop", () => {
  expect(readLevels({ ...wholeImage, angleRad: Math.PI / 2 })).toEqual([20, 200, 10, 30]);
});

test("is black outside the image", () => {
  expect(readLevels({ ...wholeImage, centerX: 2, centerY: 0 })).toEqual([0, 0, 20, 0]);
});

test("multiplies by the gain and clips at white", () => {
  expect(readLevels(wholeImage, 2)).toEqual([20, 40, 60, 255]);
});

test("maps black and white to the tensor's range", () => {
  const tensor = createInputTensor(2, -1);

  fillInputTensor(tensor, createGreyImage([[0, 255]]), wholeImage, 1);

  expect([...tensor.values.subarray(0, 6)]).toEqual([-1, -1, -1, 1, 1, 1]);
});

test("never reads beyond the image's buffer", () => {
  const createNumber = (min, max) => fc.integer({ min: min * 8, max: max * 8 }).map((n) => n / 8);
  const crops = fc.record({
    centerX: createNumber(-2, 4),
    centerY: createNumber(-2, 4),
    sizePx: createNumber(0, 8),
    angleRad: createNumber(-1, 1).map((halfTurns) => halfTurns * Math.PI),
  });
  const tensor = createInputTensor(8, 0);

  fc.assert(
    fc.property(crops, (crop) => {
      fillInputTensor(tensor, image, crop, 1);
      expect(tensor.values.some(Number.isNaN)).toBe(false);
    }),
    { numRuns: 2000 },
  );
});
