import { summarizeDeskCapture } from "@/domain/desk/deskCapture";
import { getMean, getStandardDeviation } from "@/utils/statistics";

export const CAPTURE_DURATION_SEC = 5;

const LEAD_IN_MS = 3000;
const MAX_GAP_MS = 1000;
const MAX_NOISE_DEG = 3;

/**
 * Measures a neutral position: a lead-in, then 5 s of samples. The state's `stage` is "leadIn" or
 * "capturing" with `remainingSec`, "failed" with a `cause`, or "done" with `neutral` and `samples`.
 */
export function createNeutralCapture(mode, startedAtMs) {
  const samples = [];
  const leadInEndMs = startedAtMs + LEAD_IN_MS;
  let lastArrivalMs = leadInEndMs;
  let state = { stage: "leadIn", remainingSec: LEAD_IN_MS / 1000 };

  const isFinished = () => state.stage === "done" || state.stage === "failed";

  function handleTick(nowMs) {
    if (isFinished()) return;
    if (nowMs < leadInEndMs) {
      state = { stage: "leadIn", remainingSec: Math.ceil((leadInEndMs - nowMs) / 1000) };
    } else if (nowMs - lastArrivalMs > MAX_GAP_MS) {
      state = { stage: "failed", cause: "gap" };
    }
  }

  function handleSample(sample, nowMs) {
    if (isFinished() || nowMs < leadInEndMs || sample.faceLost) return;
    const previousSample = samples.at(-1) ?? sample;
    const hasGap = sample.t - previousSample.t > MAX_GAP_MS;
    if (hasGap || sample.earbudSide !== previousSample.earbudSide) {
      state = { stage: "failed", cause: "gap" };
      return;
    }
    lastArrivalMs = nowMs;
    samples.push(sample);
    const remainingSec = Math.ceil(CAPTURE_DURATION_SEC - (sample.t - samples[0].t) / 1000);
    state = remainingSec > 0 ? { stage: "capturing", remainingSec } : evaluateSamples();
  }

  function evaluateSamples() {
    const { pitchesDeg, ...sensorFields } =
      mode === "camera" ? summarizeDeskCapture(samples) : summarizeEarbudCapture(samples);
    const noise = getStandardDeviation(pitchesDeg);
    if (noise > MAX_NOISE_DEG) return { stage: "failed", cause: "movement" };
    const neutral = { mode, neutralPitch: getMean(pitchesDeg), noise, ...sensorFields };
    return { stage: "done", neutral, samples };
  }

  return { handleTick, handleSample, getState: () => state };
}

function summarizeEarbudCapture(samples) {
  return {
    pitchesDeg: samples.map((sample) => sample.pitchDeg),
    earbudSide: samples[0].earbudSide,
  };
}
