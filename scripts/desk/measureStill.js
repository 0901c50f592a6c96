import { createDeskBaseline } from "@/domain/desk/deskBaseline";
import { summarizeDeskCapture } from "@/domain/desk/deskCapture";
import { createFramePipeline, processFrame, SAMPLE_INTERVAL_MS } from "@/domain/pose/framePipeline";
import { getMean } from "@/utils/statistics";

const SAMPLES_PER_STILL = 5;

/** Shows one still to a new pipeline for a second, as the camera would, and returns the samples. */
export function measureStill(models, { image, depthMap = null }) {
  const pipeline = createFramePipeline(models);
  return Array.from({ length: SAMPLES_PER_STILL }, (_, index) =>
    processFrame(pipeline, { image, depthMap, timeMs: index * SAMPLE_INTERVAL_MS }),
  );
}

/** Returns the `calibration` and `baseline` of a session whose neutral position gave `samples`. */
export function calibrateOnSamples(samples) {
  const { pitchesDeg, ...references } = summarizeDeskCapture(samples);
  const calibration = { ...references, neutralPitch: getMean(pitchesDeg) };
  return { calibration, baseline: createDeskBaseline(samples, calibration) };
}
