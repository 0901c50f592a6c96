import { createNanoEvents } from "nanoevents";

import { isCheckIn } from "@/domain/allowance";
import { getLocalDate } from "@/domain/localDate";
import { createSessionRecord, roundToSeconds } from "@/domain/session/sessionRecord";

const CHECKPOINT_INTERVAL_MS = 5000;

/** Persists sessions: checkpoints while one runs, the final save, and recovery after a kill. */
export function createSessionRecorder({ adapters, repositories, allowance }) {
  const events = createNanoEvents();

  /** Safe to repeat, because the checkpoint is removed last and the session keeps its id. */
  async function saveCheckpoint({ checkpoint, drifts }) {
    const record = createSessionRecord(checkpoint, drifts);
    await repositories.sessions.save(record);
    events.emit("saved", record.session);
    await repositories.checkpoints.remove(checkpoint.id);
    return record.session;
  }

  /** Saves every session that a previous run left unsaved, and returns those sessions. */
  async function recoverSessions() {
    const sessions = [];
    for (const id of await repositories.checkpoints.listIds()) {
      const storedCheckpoint = await repositories.checkpoints.find(id);
      if (storedCheckpoint) sessions.push(await saveCheckpoint(storedCheckpoint));
    }
    return sessions;
  }

  function startRecording({ mode, calibrationId }) {
    const startedAt = new Date().toISOString();
    const localDate = getLocalDate(startedAt);
    const identity = { id: adapters.system.createId(), mode, calibrationId, startedAt, localDate };
    let nextCheckpointMs = 0;
    let isCounted = false;

    function writeCheckpoint({ tracking, spanMs }, endReason = "interrupted") {
      const checkpoint = { ...identity, elapsedMs: tracking.elapsedMs, spanMs, endReason };
      nextCheckpointMs = tracking.elapsedMs + CHECKPOINT_INTERVAL_MS;
      repositories.checkpoints.write(checkpoint, tracking);
      return checkpoint;
    }

    function recordProgress(engineState) {
      const { elapsedMs } = engineState.tracking;
      if (!isCounted && isCheckIn({ durationSec: roundToSeconds(elapsedMs) })) {
        isCounted = true;
        // The checkpoint goes first, so that a used check-in always has a session that counts.
        writeCheckpoint(engineState);
        allowance.recordCheckIn(localDate);
      } else if (elapsedMs >= nextCheckpointMs) {
        writeCheckpoint(engineState);
      }
    }

    function saveSession(engineState, endReason) {
      const checkpoint = writeCheckpoint(engineState, endReason);
      return saveCheckpoint({ checkpoint, drifts: engineState.tracking.closedDrifts });
    }

    return { writeCheckpoint, recordProgress, saveSession };
  }

  return {
    startRecording,
    recoverSessions,
    onSaved: (listener) => events.on("saved", listener),
  };
}
