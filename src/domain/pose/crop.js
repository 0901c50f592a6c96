// A crop is a rotated square of an image view: `{ centerX, centerY, sizePx, angleRad }`.

const FIXED_POINT_BITS = 16;

/** Returns the image pixel `[x, y]` at (u, v), which run from 0 to 1 across `crop`. */
export function mapCropToImage(crop, u, v) {
  "worklet";
  const cosine = Math.cos(crop.angleRad) * crop.sizePx;
  const sine = Math.sin(crop.angleRad) * crop.sizePx;
  return [
    crop.centerX + (u - 0.5) * cosine - (v - 0.5) * sine,
    crop.centerY + (u - 0.5) * sine + (v - 0.5) * cosine,
  ];
}

export function createCenteredCrop(image, sizePx) {
  "worklet";
  return { centerX: image.width / 2, centerY: image.height / 2, sizePx, angleRad: 0 };
}

export function getMeanCrop(crop, otherCrop) {
  "worklet";
  return {
    centerX: (crop.centerX + otherCrop.centerX) / 2,
    centerY: (crop.centerY + otherCrop.centerY) / 2,
    sizePx: (crop.sizePx + otherCrop.sizePx) / 2,
    angleRad: (crop.angleRad + otherCrop.angleRad) / 2,
  };
}

/** Returns how far the crop moved, grew or turned, as a fraction of its size. */
export function getCropChange(crop, nextCrop) {
  "worklet";
  const changePx = Math.hypot(
    nextCrop.centerX - crop.centerX,
    nextCrop.centerY - crop.centerY,
    nextCrop.sizePx - crop.sizePx,
    ((nextCrop.angleRad - crop.angleRad) * crop.sizePx) / 2,
  );
  return changePx / crop.sizePx;
}

/** Returns a reusable model input of `size`² RGB pixels with values from `minValue` to 1. */
export function createInputTensor(size, minValue) {
  "worklet";
  return {
    size,
    minValue,
    values: new Float32Array(size * size * 3),
    valueByByte: new Float32Array(256),
  };
}

/**
 * Returns the `[first, end)` steps for which the integer `start + step * stepSize` is at least 0
 * and below `limit`. The halves make a `stepSize` of 0 give infinite bounds and never NaN.
 */
function getStepRange(start, stepSize, limit) {
  "worklet";
  const stepAtZero = Math.ceil((-0.5 - start) / stepSize);
  const stepAtLimit = Math.ceil((limit - 0.5 - start) / stepSize);
  return stepAtZero < stepAtLimit ? [stepAtZero, stepAtLimit] : [stepAtLimit, stepAtZero];
}

/**
 * Fills one row of `tensor` from the part of a line, given in fixed point, that is inside `image`.
 * The loop runs 37,000 times a frame without a JIT, so it has no calls, branches or fractions.
 */
function fillRow(tensor, row, image, { startX, startY, stepX, stepY }) {
  "worklet";
  const { size, values, valueByByte } = tensor;
  const { data, origin, xStride, yStride, redOffset, blueOffset } = image;
  const shift = FIXED_POINT_BITS;
  const xRange = getStepRange(startX, stepX, image.width << shift);
  const yRange = getStepRange(startY, stepY, image.height << shift);
  const firstColumn = Math.max(0, xRange[0], yRange[0]);
  const endIndex = (row * size + Math.min(size, xRange[1], yRange[1])) * 3;

  let x = startX + firstColumn * stepX;
  let y = startY + firstColumn * stepY;
  for (let index = (row * size + firstColumn) * 3; index < endIndex; index += 3) {
    const pixelIndex = origin + (x >> shift) * xStride + (y >> shift) * yStride;
    values[index] = valueByByte[data[pixelIndex + redOffset]];
    values[index + 1] = valueByByte[data[pixelIndex + 1]];
    values[index + 2] = valueByByte[data[pixelIndex + blueOffset]];
    x += stepX;
    y += stepY;
  }
}

/** Fills `tensor` with the nearest pixels of `crop` times `gain`, and black outside `image`. */
export function fillInputTensor(tensor, image, crop, gain) {
  "worklet";
  const { size, minValue, values, valueByByte } = tensor;
  for (let byte = 0; byte < 256; byte++) {
    valueByByte[byte] = minValue + (1 - minValue) * Math.min(1, (byte * gain) / 255);
  }
  values.fill(minValue);

  const toFixedPoint = (pixels) => Math.round(pixels * (1 << FIXED_POINT_BITS)) | 0;
  const [firstX, firstY] = mapCropToImage(crop, 0.5 / size, 0.5 / size).map(toFixedPoint);
  const stepX = toFixedPoint((Math.cos(crop.angleRad) * crop.sizePx) / size);
  const stepY = toFixedPoint((Math.sin(crop.angleRad) * crop.sizePx) / size);
  const line = { startX: firstX, startY: firstY, stepX, stepY };
  for (let row = 0; row < size; row++) {
    fillRow(tensor, row, image, line);
    line.startX -= stepY;
    line.startY += stepX;
  }
}
