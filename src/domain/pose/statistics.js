import { getMeanVector } from "./vector";

/** Returns the value below which `fraction` of the non-empty `values` lie. */
export function getQuantile(values, fraction) {
  "worklet";
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)];
}

export function getMedian(values) {
  "worklet";
  return getQuantile(values, 0.5);
}

/** Returns the least-squares plane `z = slopeX * x + slopeY * y + offset` of `[x, y, z]` rows. */
export function fitPlane(rows) {
  "worklet";
  const [meanX, meanY, meanZ] = getMeanVector(rows);
  const sums = { xx: 0, xy: 0, yy: 0, xz: 0, yz: 0 };
  for (const row of rows) {
    const x = row[0] - meanX;
    const y = row[1] - meanY;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.xz += x * row[2];
    sums.yz += y * row[2];
  }
  const determinant = sums.xx * sums.yy - sums.xy * sums.xy;
  const slopeX = (sums.xz * sums.yy - sums.yz * sums.xy) / determinant;
  const slopeY = (sums.yz * sums.xx - sums.xz * sums.xy) / determinant;
  return { slopeX, slopeY, offset: meanZ - slopeX * meanX - slopeY * meanY };
}

export function evaluatePlane(plane, x, y) {
  "worklet";
  return plane.slopeX * x + plane.slopeY * y + plane.offset;
}
