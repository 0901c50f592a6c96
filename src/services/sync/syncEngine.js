import { getSyncErrorCode } from "@/domain/sync/syncError";

import { downloadChanges } from "./downloadChanges";
import { createSyncScheduler } from "./syncScheduler";
import { uploadChanges } from "./uploadChanges";

/**
 * Keeps history in sync with the cloud copy of `connection`, and reports to `onStatus`. After
 * `stop()` it starts no cloud call and no local step. A run holds `cloudMutex`.
 */
export function startSyncEngine({
  adapters,
  repositories,
  cloudMutex,
  connection,
  deviceId,
  onStatus,
}) {
  let isStopped = false;

  function throwIfStopped() {
    if (isStopped) throw new Error("The sync engine was stopped during a run");
  }

  function reportStatus(state) {
    if (!isStopped) onStatus(state);
  }

  /** Rejects unless all writes have reached storage: what a kill could undo is never uploaded. */
  function runLocalStep(step) {
    return repositories.lockHistory(async () => {
      throwIfStopped();
      const result = await step();
      if (!(await repositories.flushWrites())) throw new Error("Local storage rejected a write");
      return result;
    });
  }

  const bindConnection = (methodName) => (argument) => {
    throwIfStopped();
    return adapters.cloudSync[methodName](argument, connection);
  };

  const run = {
    repositories,
    deviceId,
    runLocalStep,
    reportProgress: reportStatus,
    cloud: {
      pull: bindConnection("pull"),
      push: bindConnection("push"),
      deleteBatches: bindConnection("deleteBatches"),
    },
  };

  function getFinalStatus({ hasNewerFormat }) {
    if (hasNewerFormat) return "needsUpdate";
    return connection.isLocalOnly ? "localOnly" : "upToDate";
  }

  async function runSync() {
    reportStatus({ status: "syncing" });
    try {
      // The download goes first, so that nothing is uploaded to a copy that has been deleted.
      const cursor = await downloadChanges(run);
      await uploadChanges(run);
      reportStatus({ status: getFinalStatus(cursor), lastSyncedAt: new Date().toISOString() });
    } catch (error) {
      reportStatus({ status: getSyncErrorCode(error) });
      throw error;
    }
  }

  const scheduler = createSyncScheduler(() => cloudMutex.runExclusive(runSync));
  const unsubscribers = [
    repositories.on("syncQueued", scheduler.runAfterChange),
    adapters.appState.on("foreground", scheduler.runNow),
  ];

  return {
    syncNow: scheduler.runNow,
    stop() {
      isStopped = true;
      scheduler.stop();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
