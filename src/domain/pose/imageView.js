// An image view reads a camera buffer as if it were upright and unmirrored, without copying it: the
// pixel at (x, y) starts at `data[origin + x * xStride + y * yStride]`.

import { DEG_PER_RAD } from "./vector";

/** Along the long side; used where the phone reports no intrinsics. */
export const ASSUMED_FIELD_OF_VIEW_DEG = 65;

/** Returns `view` flipped left to right. */
export function mirrorView(view) {
  "worklet";
  return { ...view, origin: view.origin + (view.width - 1) * view.xStride, xStride: -view.xStride };
}

/**
 * Returns the view of a buffer whose picture was rotated clockwise by `quarterTurns` and then, if
 * `isMirrored`, flipped left to right. Strides count elements of `data`.
 */
export function createImageView(buffer) {
  "worklet";
  const { data, width, height, pixelStride, rowStride, quarterTurns, isMirrored } = buffer;
  let view = { data, width, height, origin: 0, xStride: pixelStride, yStride: rowStride };
  if (isMirrored) view = mirrorView(view);
  for (let turn = 0; turn < quarterTurns; turn++) {
    view = {
      data,
      width: view.height,
      height: view.width,
      origin: view.origin + (view.width - 1) * view.xStride,
      xStride: view.yStride,
      yStride: -view.xStride,
    };
  }
  return view;
}

/** Returns the view of a colour buffer, with its channel order and focal length. */
export function createColorImage(buffer, { isBgr, focalLengthPx }) {
  "worklet";
  return {
    ...createImageView(buffer),
    redOffset: isBgr ? 2 : 0,
    blueOffset: isBgr ? 0 : 2,
    focalLengthPx,
  };
}

export function getFocalLengthPx({ width, height }, fieldOfViewDeg) {
  "worklet";
  return Math.max(width, height) / 2 / Math.tan(fieldOfViewDeg / DEG_PER_RAD / 2);
}

export function isInsideImage(image, x, y) {
  "worklet";
  return x >= 0 && y >= 0 && x < image.width && y < image.height;
}

/** Returns the point at `depth` along the optical axis on the viewing ray of pixel (x, y). */
export function unprojectPixel(image, x, y, depth) {
  "worklet";
  const scale = depth / image.focalLengthPx;
  return [(x - image.width / 2) * scale, (y - image.height / 2) * scale, depth];
}
