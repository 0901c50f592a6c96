// The face model explains a part of each nod or turn as a change of the face's shape, and its
// errors depend on the direction of the camera. A linear regression on both reduces that bias.

import { getFaceRadius, getLeftAxis } from "./headGeometry";
import {
  addVectors,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
  subtractVectors,
} from "./vector";

/**
 * Returns the regression's inputs, all in the frame of `head`: terms of the camera's direction, the
 * face's shape, and their products, since the model only guesses the parts that face away.
 */
export function getBiasFeatures(head, points) {
  "worklet";
  const axes = [getLeftAxis(head), head.upAxis, head.forwardAxis];
  const toHeadFrame = (vector) => axes.map((axis) => getDotProduct(vector, axis));
  const centroid = getMeanVector(points);
  const radius = getFaceRadius(points);

  const [side, elevation] = toHeadFrame(normalizeVector(scaleVector(centroid, -1)));
  const sideTerms = [1, side, side ** 2];
  const viewTerms = [...sideTerms, ...sideTerms.map((term) => term * elevation), elevation ** 2];
  const shape = points.flatMap((point) =>
    toHeadFrame(scaleVector(subtractVectors(point, centroid), 1 / radius)),
  );
  const shapeTerms = [1, side, elevation].flatMap((factor) =>
    shape.map((coordinate) => coordinate * factor),
  );
  return [...viewTerms, ...shapeTerms];
}

/**
 * Returns `head` without the bias that `coefficients` predict from `features`. `pitch` raises the
 * chin and `roll` tilts the head to its left, in radians; `scale` adds a fraction of the distance.
 */
export function correctBias(head, features, coefficients) {
  "worklet";
  const [pitchRad, rollRad, scale] = ["pitch", "roll", "scale"].map((name) =>
    features.reduce((sum, feature, index) => sum + feature * coefficients[name][index], 0),
  );
  const forwardAxis = normalizeVector(
    addVectors(head.forwardAxis, scaleVector(head.upAxis, pitchRad)),
  );
  const rolledUpAxis = addVectors(head.upAxis, scaleVector(getLeftAxis(head), rollRad));
  return {
    upAxis: normalizeVector(projectOntoPlane(rolledUpAxis, forwardAxis)),
    forwardAxis,
    facePosition: scaleVector(head.facePosition, 1 + scale),
  };
}
