import { createFramePipeline, processFrame, SAMPLE_INTERVAL_MS } from "@/domain/pose/framePipeline";

export const MINUTE_MS = 60_000;
export const FRAMES_PER_MINUTE = MINUTE_MS / SAMPLE_INTERVAL_MS;

/** Runs the pipeline over a minute of `images`, in a loop. Returns `{ durationMs, samples }`. */
export function trackMinute(models, { images, depthMap }) {
  const startMs = performance.now();
  const pipeline = createFramePipeline(models);
  const samples = Array.from({ length: FRAMES_PER_MINUTE }, (_, index) => {
    const image = images[index % images.length];
    return processFrame(pipeline, { image, depthMap, timeMs: index * SAMPLE_INTERVAL_MS });
  });
  return { durationMs: performance.now() - startMs, samples };
}
