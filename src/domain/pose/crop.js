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
 * Fills `tensor` with the nearest pixels of `crop`, multiplied by `gain`, and with black outside
 * the image. The inner loop runs 37,000 times a frame without a JIT, so it uses only local
 * variables and integer arithmetic.
 */
export function fillInputTensor(tensor, image, crop, gain) {
  "worklet";
  const { size, minValue, values, valueByByte } = tensor;
  const { data, width, height, origin, xStride, yStride, redOffset, blueOffset } = image;
  for (let byte = 0; byte < 256; byte++) {
    valueByByte[byte] = minValue + (1 - minValue) * Math.min(1, (byte * gain) / 255);
  }
  values.fill(minValue);

  const shift = FIXED_POINT_BITS;
  const unit = 1 << shift;
  const stepX = Math.round((Math.cos(crop.angleRad) * crop.sizePx * unit) / size);
  const stepY = Math.round((Math.sin(crop.angleRad) * crop.sizePx * unit) / size);
  for (let row = 0; row < size; row++) {
    const rowStart = mapCropToImage(crop, 0.5 / size, (row + 0.5) / size);
    let fixedX = Math.round(rowStart[0] * unit);
    let fixedY = Math.round(rowStart[1] * unit);
    const endIndex = (row + 1) * size * 3;
    for (let index = row * size * 3; index < endIndex; index += 3) {
      const x = fixedX >> shift;
      const y = fixedY >> shift;
      if (x >= 0 && y >= 0 && x < width && y < height) {
        const pixelIndex = origin + x * xStride + y * yStride;
        values[index] = valueByByte[data[pixelIndex + redOffset]];
        values[index + 1] = valueByByte[data[pixelIndex + 1]];
        values[index + 2] = valueByByte[data[pixelIndex + blueOffset]];
      }
      fixedX += stepX;
      fixedY += stepY;
    }
  }
}
