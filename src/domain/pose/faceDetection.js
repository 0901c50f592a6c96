import { getExposureGain } from "./brightness";
import { createCenteredCrop, mapCropToImage } from "./crop";
import { runModel } from "./inference";

export const DETECTOR_INPUT_SIZE = 128;
const ANCHOR_GRIDS = [
  { cellsPerSide: 16, anchorsPerCell: 2, firstIndex: 0 },
  { cellsPerSide: 8, anchorsPerCell: 6, firstIndex: 512 },
];
// Centre x and y, width, height, then six keypoints, of which the eyes are the first two.
const VALUES_PER_BOX = 16;
const CROP_TO_BOX_RATIO = 1.5;

function getAnchorCenter(anchorIndex) {
  "worklet";
  const grid = ANCHOR_GRIDS[anchorIndex < ANCHOR_GRIDS[1].firstIndex ? 0 : 1];
  const cellIndex = Math.floor((anchorIndex - grid.firstIndex) / grid.anchorsPerCell);
  return [
    ((cellIndex % grid.cellsPerSide) + 0.5) / grid.cellsPerSide,
    (Math.floor(cellIndex / grid.cellsPerSide) + 0.5) / grid.cellsPerSide,
  ];
}

function decodeFaceCrop(coordinates, anchorIndex, searchCrop) {
  "worklet";
  const [x, y, width, height, rightEyeX, rightEyeY, leftEyeX, leftEyeY] = coordinates
    .subarray(anchorIndex * VALUES_PER_BOX, (anchorIndex + 1) * VALUES_PER_BOX)
    .map((value) => value / DETECTOR_INPUT_SIZE);
  const [anchorU, anchorV] = getAnchorCenter(anchorIndex);
  const [centerX, centerY] = mapCropToImage(searchCrop, anchorU + x, anchorV + y);
  return {
    centerX,
    centerY,
    sizePx: Math.max(width, height) * searchCrop.sizePx * CROP_TO_BOX_RATIO,
    angleRad: Math.atan2(leftEyeY - rightEyeY, leftEyeX - rightEyeX),
  };
}

/** Returns whether the centre of one face crop lies within the face of the other. */
export function isSameFace(crop, otherCrop) {
  "worklet";
  const distancePx = Math.hypot(crop.centerX - otherCrop.centerX, crop.centerY - otherCrop.centerY);
  return distancePx < Math.max(crop.sizePx, otherCrop.sizePx) / CROP_TO_BOX_RATIO / 2;
}

/** Returns one crop, with the eyes level, for each face scoring over 0.5, the largest first. */
export function decodeFaceCrops({ coordinates, scores: logits }, searchCrop) {
  "worklet";
  const anchorIndices = [];
  for (let index = 0; index < logits.length; index++) {
    if (logits[index] > 0) anchorIndices.push(index);
  }
  return anchorIndices
    .sort((a, b) => logits[b] - logits[a])
    .map((anchorIndex) => decodeFaceCrop(coordinates, anchorIndex, searchCrop))
    .filter((crop, index, crops) => crops.findIndex((other) => isSameFace(crop, other)) === index)
    .sort((a, b) => b.sizePx - a.sizePx);
}

/** Searches the square of `sizePx` at the centre of `image` for faces. */
export function detectFaceCrops(runner, image, sizePx) {
  "worklet";
  const searchCrop = createCenteredCrop(image, sizePx);
  const outputs = runModel(runner, image, searchCrop, getExposureGain(image, searchCrop));
  return decodeFaceCrops(outputs, searchCrop);
}
