import { DEG_PER_RAD, getDotProduct } from "./vector";

/** Returns how far `forwardAxis` points below the plane normal to `referenceUpAxis`, in degrees. */
export function getPitchDeg(forwardAxis, referenceUpAxis) {
  "worklet";
  const sine = Math.max(-1, Math.min(1, getDotProduct(forwardAxis, referenceUpAxis)));
  return -Math.asin(sine) * DEG_PER_RAD;
}
