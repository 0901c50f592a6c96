import {
  ASSUMED_FIELD_OF_VIEW_DEG,
  createColorImage,
  createImageView,
  getFocalLengthPx,
} from "@/domain/pose/imageView";

const QUARTER_TURNS = { up: 0, right: 1, down: 2, left: 3 };
const COLOR_FORMATS = {
  "rgb-bgra-8-bit": { pixelStride: 4, isBgr: true },
  "rgb-rgba-8-bit": { pixelStride: 4, isBgr: false },
  "rgb-rgb-8-bit": { pixelStride: 3, isBgr: false },
};

function describeBuffer(source, data, pixelStride, uprightOrientation) {
  "worklet";
  return {
    data,
    width: source.width,
    height: source.height,
    pixelStride,
    rowStride: source.bytesPerRow / data.BYTES_PER_ELEMENT,
    quarterTurns: (QUARTER_TURNS[source.orientation] - QUARTER_TURNS[uprightOrientation] + 4) % 4,
    isMirrored: source.isMirrored,
  };
}

/**
 * Returns a view of `frame` that is valid until it is disposed. `uprightOrientation` is the
 * `orientation` that an upright buffer has in this stream.
 */
export function createFrameView(frame, uprightOrientation) {
  "worklet";
  const format = COLOR_FORMATS[frame.pixelFormat];
  if (!format) throw new Error(`Unsupported pixelFormat "${frame.pixelFormat}".`);
  const data = new Uint8Array(frame.getPixelBuffer());
  return createColorImage(describeBuffer(frame, data, format.pixelStride, uprightOrientation), {
    isBgr: format.isBgr,
    focalLengthPx:
      frame.cameraIntrinsicMatrix?.[0] ?? getFocalLengthPx(frame, ASSUMED_FIELD_OF_VIEW_DEG),
  });
}

/** The same for `depth`, which must be in the "depth-32-bit" format. */
export function createDepthView(depth, uprightOrientation) {
  "worklet";
  const buffer = depth.getDepthData();
  const length = (depth.bytesPerRow * depth.height) / Float32Array.BYTES_PER_ELEMENT;
  const data = new Float32Array(buffer, 0, length);
  return createImageView(describeBuffer(depth, data, 1, uprightOrientation));
}
