import { findActiveCalibration, selectCalibration } from "@/domain/calibration";
import { createDeskBaseline } from "@/domain/desk/deskBaseline";
import { measureDeskSample } from "@/domain/desk/deskOffset";
import { getMedian } from "@/domain/pose/statistics";

import { slideWindow } from "./sampleWindow";

// The last samples before a handover show an earbud being pulled out, so the step is measured
// from the median of a longer window.
const HANDOVER_WINDOW_MS = 3000;

/**
 * Converts sensor samples into measurements `{ t, offsetDeg, shouldersFlag }`, or null when a
 * sample does not show the user.
 *
 * - `measureAgainstSaved(sample)` compares with the saved calibration, for the neutral check.
 * - `setBaseline(samples)` fixes the session's own reference.
 * - `measureAgainstBaseline(sample)` compares with that reference.
 */
export function createOffsetMeter(mode, calibrations) {
  return mode === "camera" ? createDeskMeter(calibrations) : createEarbudMeter(calibrations);
}

function createEarbudMeter(calibrations) {
  let calibration = findActiveCalibration(calibrations, "earbud");
  let neutralPitchDeg = calibration.neutralPitch;
  let recentSamples = [];

  function createMeasurement({ t, pitchDeg }, referenceDeg) {
    return { t, offsetDeg: pitchDeg - referenceDeg, shouldersFlag: false };
  }

  return {
    getCalibration: () => calibration,
    measureAgainstSaved(sample) {
      calibration = selectCalibration(calibrations, "earbud", sample.earbudSide);
      return createMeasurement(sample, calibration.neutralPitch);
    },
    setBaseline(samples) {
      neutralPitchDeg = calibration.neutralPitch;
      recentSamples = samples.slice(-1);
    },
    measureAgainstBaseline(sample) {
      // Each earbud sits at its own angle, so the step at a handover is not a head movement.
      if (sample.earbudSide !== recentSamples[0].earbudSide) {
        neutralPitchDeg +=
          sample.pitchDeg - getMedian(recentSamples.map(({ pitchDeg }) => pitchDeg));
        recentSamples = [];
      }
      recentSamples = slideWindow(recentSamples, sample, HANDOVER_WINDOW_MS);
      return createMeasurement(sample, neutralPitchDeg);
    },
  };
}

function createDeskMeter(calibrations) {
  const calibration = findActiveCalibration(calibrations, "camera");
  let sessionBaseline = null;

  function createMeasurement(sample, baseline) {
    const offset = measureDeskSample(sample, calibration, baseline);
    return offset && { t: sample.t, ...offset };
  }

  return {
    getCalibration: () => calibration,
    measureAgainstSaved: (sample) => createMeasurement(sample, null),
    setBaseline(samples) {
      sessionBaseline = createDeskBaseline(samples, calibration);
    },
    measureAgainstBaseline: (sample) => createMeasurement(sample, sessionBaseline),
  };
}
