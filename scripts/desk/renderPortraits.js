import path from "node:path";

import sharp from "sharp";

import { readColorImage } from "./imageViews";

const PORTRAIT_PATH = path.join(__dirname, "..", "..", "tests", "fixtures", "portrait.jpg");
const FRAME_SIZE = { width: 480, height: 640 };
// Where the face is when the portrait fills the frame.
const FACE_CENTER = { x: 262, y: 170 };
// sharp refuses an overlay that is larger than its canvas, so the canvas has a margin.
const MARGIN_PX = 480;

async function createOverlay({ scale = 1, faceX = FACE_CENTER.x, faceY = FACE_CENTER.y }) {
  const width = Math.round(FRAME_SIZE.width * scale);
  return {
    input: await sharp(PORTRAIT_PATH).resize(width).png().toBuffer(),
    left: Math.round(MARGIN_PX + faceX - FACE_CENTER.x * scale),
    top: Math.round(MARGIN_PX + faceY - FACE_CENTER.y * scale),
  };
}

/**
 * Resolves to a PNG of a grey room with the portrait at each of `placements`, `{ scale, faceX,
 * faceY }`, the last on top. At scale 1 the face is about half a metre away.
 */
export async function renderPortraitsToPng(placements) {
  const width = FRAME_SIZE.width + 2 * MARGIN_PX;
  const height = FRAME_SIZE.height + 2 * MARGIN_PX;
  const canvas = await sharp({ create: { width, height, channels: 4, background: "darkgray" } })
    .composite(await Promise.all(placements.map(createOverlay)))
    .raw()
    .toBuffer();
  return sharp(canvas, { raw: { width, height, channels: 4 } })
    .extract({ left: MARGIN_PX, top: MARGIN_PX, ...FRAME_SIZE })
    .png()
    .toBuffer();
}

/** The same scene as the pipeline's colour image. */
export async function renderPortraits(placements) {
  return readColorImage(await renderPortraitsToPng(placements));
}
