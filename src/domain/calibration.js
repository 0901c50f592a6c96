export const MODES = ["earbud", "camera"];
export const MIN_THRESHOLD_DEG = 5;
export const MAX_THRESHOLD_DEG = 25;
export const DEFAULT_THRESHOLD_DEG = 12;

const MIN_DEAD_ZONE_DEG = 3;
const HYSTERESIS_DEG = 2;

/** Returns the offsets at which a drift starts and ends, and the neutral check's tolerance. */
export function getOffsetBounds({ thresholdDeg, noise }) {
  const deadZoneDeg = Math.max(MIN_DEAD_ZONE_DEG, 2 * noise);
  return {
    driftStartDeg: Math.max(thresholdDeg, deadZoneDeg),
    driftEndDeg: Math.max(thresholdDeg - HYSTERESIS_DEG, deadZoneDeg),
    neutralToleranceDeg: Math.max(thresholdDeg / 2, deadZoneDeg),
  };
}

export function findActiveCalibration(calibrations, mode) {
  return calibrations.find((calibration) => calibration.mode === mode && calibration.active);
}

/** Returns the calibration for `earbudSide`, or the active one of `mode` if that side has none. */
export function selectCalibration(calibrations, mode, earbudSide) {
  return (
    calibrations.find((calibration) => hasSameSensor(calibration, { mode, earbudSide })) ??
    findActiveCalibration(calibrations, mode)
  );
}

export function hasSameSensor(first, second) {
  return first.mode === second.mode && first.earbudSide === second.earbudSide;
}

/** Returns `calibrations` with `activeCalibration` replacing the one for the same sensor. */
export function activateCalibration(calibrations, activeCalibration) {
  const otherCalibrations = calibrations
    .filter((calibration) => !hasSameSensor(calibration, activeCalibration))
    .map((calibration) =>
      calibration.mode === activeCalibration.mode ? { ...calibration, active: false } : calibration,
    );
  return [...otherCalibrations, { ...activeCalibration, active: true }];
}
