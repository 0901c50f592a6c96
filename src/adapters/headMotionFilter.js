/** The earbuds' orientation estimate jumps at the start of a stream. */
const WARM_UP_MS = 500;
/** A larger step of the sensor clock, in either direction, starts a new stream. */
const MAX_CLOCK_STEP_MS = 1000;

/**
 * Creates a filter that turns sensor readings into samples with a strictly increasing `t`.
 * Within a stream, `t` follows the sensor clock. That clock may restart with each stream, so the
 * gap between two streams is measured from arrival times.
 */
export function createHeadMotionFilter() {
  let previous = null;
  let streamStartMs = null;

  /** Returns the sample for a reading that arrived at `arrivalTimeMs`, or null to drop it. */
  function filterReading({ sensorTimeMs, pitchDeg, earbudSide }, arrivalTimeMs) {
    if (!Number.isFinite(sensorTimeMs) || !Number.isFinite(pitchDeg)) return null;

    const isSameStream =
      streamStartMs !== null &&
      earbudSide === previous.earbudSide &&
      Math.abs(sensorTimeMs - previous.sensorTimeMs) <= MAX_CLOCK_STEP_MS;
    if (isSameStream && sensorTimeMs <= previous.sensorTimeMs) return null;
    if (!isSameStream) {
      streamStartMs = previous ? previous.t + (arrivalTimeMs - previous.arrivalTimeMs) : 0;
    }

    const t = isSameStream ? previous.t + (sensorTimeMs - previous.sensorTimeMs) : streamStartMs;
    previous = { t, sensorTimeMs, arrivalTimeMs, earbudSide };
    return t - streamStartMs < WARM_UP_MS ? null : { t, pitchDeg, earbudSide };
  }

  function endStream() {
    streamStartMs = null;
  }

  return { filterReading, endStream };
}
