import { Mutex } from "async-mutex";
import { createNanoEvents } from "nanoevents";

import { createCalibrationRepository } from "./calibrationRepository";
import { createCheckpointRepository } from "./checkpointRepository";
import { createDailyUsageRepository } from "./dailyUsageRepository";
import { createDeletionRepository } from "./deletionRepository";
import { createEntitlementRepository } from "./entitlementRepository";
import { createHealthQueueRepository } from "./healthQueueRepository";
import { createPainEntryRepository } from "./painEntryRepository";
import { createSessionRepository } from "./sessionRepository";
import { createSettingsRepository } from "./settingsRepository";
import { checkFormatVersion } from "./storage/formatVersion";
import { createRecordStore } from "./storage/recordStore";
import { createWriteQueue } from "./storage/writeQueue";
import { createSyncLedgerRepository } from "./syncLedgerRepository";
import { createSyncQueueRepository } from "./syncQueueRepository";
import { createSyncStateRepository } from "./syncStateRepository";

/**
 * Builds every repository over `storage`, which has AsyncStorage's interface. `on` subscribes to
 * "historyChanged", "syncQueued", "writeFailureChanged" (hasFailed) and "quarantined" (recordCount).
 */
export function createRepositories(storage) {
  const events = createNanoEvents();
  const writeQueue = createWriteQueue(storage, (hasFailed) =>
    events.emit("writeFailureChanged", hasFailed),
  );
  const recordStore = createRecordStore(writeQueue, (recordCount) =>
    events.emit("quarantined", recordCount),
  );
  const historyMutex = new Mutex();
  /** Runs `task` while nothing else changes history. `task` must not wait for the network. */
  const lockHistory = (task) => historyMutex.runExclusive(task);
  const syncQueue = createSyncQueueRepository({ recordStore, events });
  const dependencies = { recordStore, events, lockHistory, syncQueue };
  const deletion = createDeletionRepository(dependencies);

  return {
    on: (eventName, listener) => events.on(eventName, listener),
    async open() {
      await checkFormatVersion(recordStore);
      await deletion.finishPendingRequest();
    },
    lockHistory,
    emitHistoryChanged: () => events.emit("historyChanged"),
    flushWrites: writeQueue.flush,
    calibrations: createCalibrationRepository(dependencies),
    checkpoints: createCheckpointRepository(dependencies),
    dailyUsage: createDailyUsageRepository(dependencies),
    deletion,
    entitlement: createEntitlementRepository(dependencies),
    healthQueue: createHealthQueueRepository(dependencies),
    painEntries: createPainEntryRepository(dependencies),
    sessions: createSessionRepository(dependencies),
    settings: createSettingsRepository(dependencies),
    syncLedger: createSyncLedgerRepository(dependencies),
    syncQueue,
    syncState: createSyncStateRepository(dependencies),
  };
}
