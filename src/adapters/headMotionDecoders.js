import { DEG_PER_RAD } from "@/domain/pose/vector";

// CMAuthorizationStatus: `restricted` and `denied`.
const REFUSED_AUTHORIZATION_STATUSES = [1, 2];
// CMDeviceMotion.SensorLocation: `headphoneLeft` and `headphoneRight`.
const EARBUD_SIDES = { 1: "left", 2: "right" };

/**
 * Returns the angle of the nose below the horizon for Android's axis-angle rotation vector, in
 * whose head frame x points out of the right ear, y out of the nose and z up.
 */
function getPitchDeg([x, y, z]) {
  const angleRad = Math.hypot(x, y, z);
  if (angleRad === 0) return 0;
  // The z component of the rotated y axis, by Rodrigues' rotation formula.
  const noseZ =
    (x / angleRad) * Math.sin(angleRad) + ((y * z) / angleRad ** 2) * (1 - Math.cos(angleRad));
  return -Math.asin(noseZ) * DEG_PER_RAD;
}

/** For each platform, converts the raw values of `modules/head-motion` to the app's terms. */
export const HEAD_MOTION_DECODERS = {
  ios: {
    decodeStatus({ isDeviceMotionAvailable, authorizationStatus }) {
      if (REFUSED_AUTHORIZATION_STATUSES.includes(authorizationStatus)) return "motionDenied";
      return isDeviceMotionAvailable ? "available" : "unsupported";
    },
    decodeReading: ({ timestampSec, pitchRad, sensorLocation }) => ({
      sensorTimeMs: timestampSec * 1000,
      // Core Motion's pitch is negative when the chin goes down.
      pitchDeg: -pitchRad * DEG_PER_RAD,
      earbudSide: EARBUD_SIDES[sensorLocation] ?? null,
    }),
  },
  android: {
    // Most phones hide head trackers from apps, which looks the same as having no earbuds
    // connected. So a phone counts as supported only once it has listed one.
    decodeStatus: ({ hasSeenHeadTracker }) => (hasSeenHeadTracker ? "available" : "unsupported"),
    decodeReading: ({ timestampNs, rotationVectorRad }) => ({
      sensorTimeMs: timestampNs / 1e6,
      pitchDeg: getPitchDeg(rotationVectorRad),
      earbudSide: null,
    }),
  },
};
