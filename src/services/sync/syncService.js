import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { SYNCED_KINDS } from "@/domain/sync/batch";
import { STOP_REASONS } from "@/repositories/syncStateRepository";

import { startSyncEngine } from "./syncEngine";

/**
 * Turns sync on and off. `status` is "off", "syncing", "downloading" (with `recordCount`),
 * "uploading" (with `progress`), "upToDate" (with `lastSyncedAt`), "localOnly", "needsUpdate" or
 * the code of a SyncError that is being retried.
 */
export function createSyncService({ adapters, repositories, settings, notices }) {
  const { cloudSync } = adapters;
  const { lockHistory, syncLedger, syncQueue, syncState } = repositories;
  const cloudMutex = new Mutex();
  const store = createStore(() => ({ status: "off", hasCloudCopy: false, stopReason: null }));
  let storedState = null;
  let engine = null;
  let turnOffCount = 0;

  function publishState(state) {
    storedState = state;
    store.setState({ hasCloudCopy: state.connection !== null, stopReason: state.stopReason });
  }

  function updateState(changes) {
    publishState({ ...storedState, ...changes });
    return syncState.write(storedState);
  }

  function startEngine() {
    const { connection, deviceId } = storedState;
    store.setState({ status: "syncing" });
    engine = startSyncEngine({
      adapters,
      repositories,
      cloudMutex,
      connection,
      deviceId,
      onStatus: handleStatus,
    });
  }

  function handleStatus(state) {
    if (!STOP_REASONS.includes(state.status)) {
      store.setState(state);
      return;
    }
    turnOff();
    const connection = state.status === "copyMissing" ? null : storedState.connection;
    updateState({ connection, stopReason: state.status });
    notices.show(`sync.stopped.${state.status}`, { tone: "warning" });
  }

  function stopEngine() {
    engine?.stop();
    engine = null;
    store.setState({ status: "off" });
    if (settings.store.getState().syncEnabled) settings.update({ syncEnabled: false });
  }

  async function clearProgress() {
    await syncQueue.clear();
    await syncState.clearCursor();
    await syncLedger.clear();
  }

  /** Leaves the cloud copy as it is, and does not wait for the network. */
  function turnOff() {
    turnOffCount += 1;
    stopEngine();
    return lockHistory(clearProgress);
  }

  /**
   * Resolves to whether sync was turned on, or rejects with a SyncError. All history is compared
   * with the cloud copy anew, which covers every change that was made while sync was off.
   */
  async function turnOn() {
    const initialTurnOffCount = turnOffCount;
    const isCancelled = () => turnOffCount !== initialTurnOffCount;
    const connection = await cloudMutex.runExclusive(() => cloudSync.connect());

    return lockHistory(async () => {
      if (!connection || isCancelled()) return false;
      stopEngine();
      await clearProgress();
      const deviceId = storedState.deviceId ?? adapters.system.createId();
      await updateState({ deviceId, connection, stopReason: null });
      await syncQueue.open();
      for (const kind of SYNCED_KINDS) {
        await syncQueue.add(kind, await repositories[kind].replica.listMonths());
      }
      if (isCancelled()) return false;
      // The setting goes last, so that a kill before it leaves sync off.
      settings.update({ syncEnabled: true });
      startEngine();
      return true;
    });
  }

  /** Turns sync off and deletes the cloud copy. Rejects with a SyncError if the copy remains. */
  async function deleteCloudCopy() {
    const { connection } = storedState;
    if (!connection) return;
    await turnOff();
    // The mutex lets an upload that is in flight finish first.
    await cloudMutex.runExclusive(() => cloudSync.deleteCloudCopy(connection));
    if (storedState.connection === connection) {
      await updateState({ connection: null, stopReason: null });
    }
  }

  async function load() {
    if (engine) return;
    publishState(await syncState.read());
    if (settings.store.getState().syncEnabled && storedState.connection) {
      await syncQueue.open();
      startEngine();
    } else {
      stopEngine();
    }
  }

  return {
    store,
    provider: cloudSync.provider,
    load,
    turnOn,
    turnOff,
    deleteCloudCopy,
    syncNow: () => engine?.syncNow(),
  };
}
