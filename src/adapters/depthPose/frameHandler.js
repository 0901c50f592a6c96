import { scheduleOnRN } from "react-native-worklets";

import { createFramePipeline, isFrameDue, processFrame } from "@/domain/pose/framePipeline";

import { createDepthView, createFrameView } from "./frameViews";

/**
 * Returns the function that turns a frame and its depth, either of which may be missing, into a
 * sample and disposes both. Call it on the camera's thread; the listeners run on React Native's.
 */
export function createFrameHandler({ models, onSample, onError }) {
  "worklet";
  const pipeline = createFramePipeline(models);

  return ({ frame, depth, uprightOrientation }) => {
    let metricDepth;
    try {
      // Unlike frame.timestamp, this clock has one unit and one origin across camera restarts.
      const timeMs = performance.now();
      if (!frame || !isFrameDue(pipeline, timeMs)) return;
      metricDepth = depth?.convert("depth-32-bit");
      const image = createFrameView(frame, uprightOrientation);
      const depthMap = metricDepth ? createDepthView(metricDepth, uprightOrientation) : null;
      scheduleOnRN(onSample, processFrame(pipeline, { image, depthMap, timeMs }));
    } catch {
      scheduleOnRN(onError, "modelFailed");
    } finally {
      metricDepth?.dispose();
      depth?.dispose();
      frame?.dispose();
    }
  };
}
