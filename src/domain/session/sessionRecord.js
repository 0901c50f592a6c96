import { getSum } from "@/utils/statistics";

export const END_REASONS = ["user", "limit", "sensorLost", "interrupted"];

export function roundToSeconds(durationMs) {
  return Math.round(durationMs / 1000);
}

/** Returns the DriftEvent at `index` of a session. Its id is derived, so it needs no storage. */
export function createDriftEvent(sessionId, index, fields) {
  return { id: `${sessionId}:${index}`, sessionId, ...fields };
}

/** Converts a checkpoint and its `drifts`, both in milliseconds, into the records to store. */
export function createSessionRecord(checkpoint, drifts) {
  const { id, mode, calibrationId, startedAt, localDate, endReason } = checkpoint;
  const durationSec = roundToSeconds(checkpoint.elapsedMs);
  const driftEvents = createDriftEvents(id, drifts, durationSec);
  const driftDurationsSec = driftEvents.map((event) => event.durationSec);
  const spanMs = Math.max(checkpoint.spanMs, durationSec * 1000);
  const endedAt = new Date(Date.parse(startedAt) + spanMs).toISOString();

  const session = {
    id,
    mode,
    calibrationId,
    startedAt,
    endedAt,
    localDate,
    durationSec,
    heldTallSec: durationSec - getSum(driftDurationsSec),
    driftCount: driftEvents.length,
    longestDriftSec: Math.max(0, ...driftDurationsSec),
    endReason,
    healthWritten: false,
    updatedAt: endedAt,
  };
  return { session, driftEvents };
}

function createDriftEvents(sessionId, drifts, sessionDurationSec) {
  let totalDriftMs = 0;
  return drifts.map(({ startMs, endMs, peakOffsetDeg, shouldersFlag }, index) => {
    // Rounding the running total keeps the errors of many drifts from adding up.
    const previousTotalSec = roundToSeconds(totalDriftMs);
    totalDriftMs += endMs - startMs;
    const durationSec = roundToSeconds(totalDriftMs) - previousTotalSec;
    return createDriftEvent(sessionId, index, {
      startOffsetSec: Math.min(roundToSeconds(startMs), sessionDurationSec - durationSec),
      durationSec,
      peakOffsetDeg: Math.round(peakOffsetDeg * 10) / 10,
      shouldersFlag,
    });
  });
}
