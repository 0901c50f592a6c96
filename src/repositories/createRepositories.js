import { createNanoEvents } from "nanoevents";

import { createCalibrationRepository } from "./calibrationRepository";
import { createCheckpointRepository } from "./checkpointRepository";
import { createDailyUsageRepository } from "./dailyUsageRepository";
import { createEntitlementRepository } from "./entitlementRepository";
import { createHealthQueueRepository } from "./healthQueueRepository";
import { createPainEntryRepository } from "./painEntryRepository";
import { createSessionRepository } from "./sessionRepository";
import { createSettingsRepository } from "./settingsRepository";
import { checkFormatVersion } from "./storage/formatVersion";
import { createRecordStore } from "./storage/recordStore";
import { createWriteQueue } from "./storage/writeQueue";

/**
 * Builds every repository over `storage`, which has AsyncStorage's interface. `on` subscribes to
 * "historyChanged", "writeFailureChanged" (hasFailed) and "quarantined" (recordCount).
 */
export function createRepositories(storage) {
  const events = createNanoEvents();
  const writeQueue = createWriteQueue(storage, (hasFailed) =>
    events.emit("writeFailureChanged", hasFailed),
  );
  const recordStore = createRecordStore(writeQueue, (recordCount) =>
    events.emit("quarantined", recordCount),
  );
  const dependencies = { recordStore, events };

  return {
    on: (eventName, listener) => events.on(eventName, listener),
    open: () => checkFormatVersion(recordStore),
    flushWrites: writeQueue.flush,
    calibrations: createCalibrationRepository(dependencies),
    checkpoints: createCheckpointRepository(dependencies),
    dailyUsage: createDailyUsageRepository(dependencies),
    entitlement: createEntitlementRepository(dependencies),
    healthQueue: createHealthQueueRepository(dependencies),
    painEntries: createPainEntryRepository(dependencies),
    sessions: createSessionRepository(dependencies),
    settings: createSettingsRepository(dependencies),
  };
}
