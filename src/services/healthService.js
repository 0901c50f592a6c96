import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { getMindfulInterval, hasMindfulInterval } from "@/domain/mindfulInterval";

/**
 * - `availability`: "available", "installRequired" or "unavailable".
 * - `isDenied`: write permission was refused or revoked since launch.
 * - `pendingCount`: the queued sessions whose last write failed.
 */
const INITIAL_STATE = {
  availability: "available",
  isRequesting: false,
  isDenied: false,
  pendingCount: 0,
};

/** Writes each session that ends while `healthEnabled` is set to the phone's health store. */
export function createHealthService({ adapters, repositories, notices, session, settings }) {
  const { health } = adapters;
  const { healthQueue } = repositories;
  const store = createStore(() => INITIAL_STATE);
  const mutex = new Mutex();

  const isEnabled = () => settings.store.getState().healthEnabled;

  function disableLogging() {
    store.setState({ pendingCount: 0 });
    // The queue goes first, so that a kill cannot leave entries behind a setting that is off.
    healthQueue.clear();
    settings.update({ healthEnabled: false });
  }

  function handleDenial(messageKey) {
    disableLogging();
    store.setState({ isDenied: true });
    notices.show(messageKey, { tone: "warning" });
  }

  async function checkAvailability() {
    const availability = await health.getAvailability();
    store.setState({ availability });
    return availability;
  }

  async function requestAccess() {
    const availability = await checkAvailability();
    if (availability === "installRequired") await adapters.system.openUrl(health.installUrl);
    if (availability !== "available") return;

    if (await health.requestWrite()) settings.update({ healthEnabled: true });
    else handleDenial("health.notices.denied");
  }

  /** Requests write permission, or opens Google Play if Health Connect must be installed first. */
  async function enableLogging() {
    if (store.getState().isRequesting) return;
    if (store.getState().isDenied) notices.dismiss();
    store.setState({ isRequesting: true, isDenied: false });
    try {
      await mutex.runExclusive(requestAccess);
    } catch {
      notices.show("health.notices.requestFailed", { tone: "error" });
    }
    store.setState({ isRequesting: false });
  }

  async function writeEntry(entry) {
    const { start, end } = getMindfulInterval(entry);
    if (await health.writeMindful(start, end, entry.id)) {
      await repositories.sessions.markHealthWritten(entry);
      await healthQueue.remove(entry.id);
    } else {
      handleDenial("health.notices.revoked");
    }
  }

  async function writeQueuedEntries() {
    if ((await checkAvailability()) !== "available" || !isEnabled()) return;
    if (!(await health.canWrite())) {
      handleDenial("health.notices.revoked");
      return;
    }
    for (const entry of await healthQueue.list()) {
      if (isEnabled()) await writeEntry(entry).catch(deferToNextFlush);
    }
  }

  async function flushQueue() {
    await mutex.runExclusive(writeQueuedEntries).catch(deferToNextFlush);
    if (isEnabled()) await publishPendingCount().catch(deferToNextFlush);
  }

  async function publishPendingCount() {
    store.setState({ pendingCount: (await healthQueue.list()).length });
  }

  async function logSession(savedSession) {
    if (!isEnabled() || !hasMindfulInterval(savedSession)) return;
    try {
      // This write is ordered before the removal of the checkpoint, so a kill loses neither.
      await healthQueue.add(savedSession);
    } catch {
      notices.show("storage.readFailed", { tone: "error" });
    }
    await flushQueue();
  }

  function load() {
    store.setState(INITIAL_STATE);
    // Not awaited: start-up must not depend on the health store.
    flushQueue();
  }

  session.onSaved(logSession);
  adapters.appState.on("foreground", flushQueue);

  return { store, provider: health.provider, load, enableLogging, disableLogging };
}

/** Handles a rejection by doing nothing: the entries stay queued and `pendingCount` shows them. */
function deferToNextFlush() {}
