import sharp from "sharp";

import {
  ASSUMED_FIELD_OF_VIEW_DEG,
  createColorImage,
  createImageView,
  getFocalLengthPx,
} from "@/domain/pose/imageView";

const MM_PER_M = 1000;

function describeUprightBuffer(data, { width, height, channels }) {
  const layout = { pixelStride: channels, rowStride: width * channels };
  return { data, width, height, ...layout, quarterTurns: 0, isMirrored: false };
}

/** Decodes `source`, a path or an encoded buffer, into the pipeline's colour image. */
export async function readColorImage(source, fieldOfViewDeg = ASSUMED_FIELD_OF_VIEW_DEG) {
  const { data, info } = await sharp(source)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return createColorImage(describeUprightBuffer(data, info), {
    isBgr: false,
    focalLengthPx: getFocalLengthPx(info, fieldOfViewDeg),
  });
}

/** Decodes a 16-bit greyscale PNG of millimetres into the pipeline's depth map, in metres. */
export async function readDepthMap(filePath) {
  const { data, info } = await sharp(filePath)
    .toColourspace("grey16")
    .raw({ depth: "ushort" })
    .toBuffer({ resolveWithObject: true });
  const depthsMm = new Uint16Array(data.buffer, data.byteOffset, data.length / 2);
  const depthsM = Float32Array.from(depthsMm, (depthMm) => depthMm / MM_PER_M);
  return createImageView(describeUprightBuffer(depthsM, info));
}

/** Returns the depth map of a wall at `depthM`. */
export function createFlatDepthMap(depthM) {
  const size = { width: 120, height: 160, channels: 1 };
  const depthsM = new Float32Array(size.width * size.height).fill(depthM);
  return createImageView(describeUprightBuffer(depthsM, size));
}
