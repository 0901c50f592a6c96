// Vectors are [x, y, z] in the upright, unmirrored camera frame: x to the image's right, y down and
// z away from the camera.

export const DEG_PER_RAD = 180 / Math.PI;

export function addVectors(a, b) {
  "worklet";
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a, b) {
  "worklet";
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector, factor) {
  "worklet";
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a, b) {
  "worklet";
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a, b) {
  "worklet";
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getVectorLength(vector) {
  "worklet";
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector) {
  "worklet";
  return scaleVector(vector, 1 / getVectorLength(vector));
}

/** Returns `vector` without its component along `unitNormal`. */
export function projectOntoPlane(vector, unitNormal) {
  "worklet";
  return subtractVectors(vector, scaleVector(unitNormal, getDotProduct(vector, unitNormal)));
}

/** Returns the mean of `vectors`, or null when there are none. */
export function getMeanVector(vectors) {
  "worklet";
  if (vectors.length === 0) return null;
  return scaleVector(vectors.reduce(addVectors), 1 / vectors.length);
}
