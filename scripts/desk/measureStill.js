import { createDeskBaseline } from "@/domain/desk/deskBaseline";
import { summarizeDeskCapture } from "@/domain/desk/deskCapture";
import { createFramePipeline, processFrame, SAMPLE_INTERVAL_MS } from "@/domain/pose/framePipeline";
import { getMean } from "@/utils/statistics";

/** A still is shown for a second, as the camera would. */
export const STILL_TIMES_MS = [0, 1, 2, 3, 4].map((index) => index * SAMPLE_INTERVAL_MS);

/** Shows one still to a new pipeline and returns the samples. */
export function measureStill(models, { image, depthMap = null }) {
  const pipeline = createFramePipeline(models);
  return STILL_TIMES_MS.map((timeMs) => processFrame(pipeline, { image, depthMap, timeMs }));
}

/** Returns the `calibration` and `baseline` of a session whose neutral position gave `samples`. */
export function calibrateOnSamples(samples) {
  const { pitchesDeg, ...references } = summarizeDeskCapture(samples);
  const calibration = { ...references, neutralPitch: getMean(pitchesDeg) };
  return { calibration, baseline: createDeskBaseline(samples, calibration) };
}
