import { createRepositories } from "@/repositories/createRepositories";
import { createHistoryService } from "@/services/historyService";
import { createNoticeService } from "@/services/noticeService";
import { createSettingsService } from "@/services/settingsService";
import { createSyncService } from "@/services/sync/syncService";

import { advanceClock } from "./fakeClock";
import { createFaultyStorage } from "./faultyStorage";
import { listAllRecords } from "./historyRecords";
import { createFakeAppState } from "../../dev/fakeAppState";
import { createFakeCloudSync } from "../../dev/fakeCloudSync";
import { createFakeSystem } from "../../dev/fakeSystem";

/** Starts the sync service and only what it depends on, on one phone. Needs the fake clock. */
export async function launchDevice(cloud, adapterOverrides) {
  const adapters = {
    appState: createFakeAppState(),
    cloudSync: createFakeCloudSync({ cloud }),
    storage: createFaultyStorage(),
    system: createFakeSystem(),
    ...adapterOverrides,
  };
  const repositories = createRepositories(adapters.storage);
  const history = createHistoryService({ repositories });
  const notices = createNoticeService();
  const settings = createSettingsService({ repositories });
  const sync = createSyncService({ adapters, repositories, settings, notices });
  await repositories.open();
  await settings.load();
  await sync.load();
  return { ...adapters, ...repositories, cloud, history, notices, settings, sync };
}

export async function launchSyncedDevice(cloud, adapterOverrides) {
  const device = await launchDevice(cloud, adapterOverrides);
  await device.sync.turnOn();
  await syncDevices(device);
  return device;
}

/** Kills `device` and launches it again on what it had stored. */
export function restartDevice({ cloud, cloudSync, storage, system }) {
  storage.kill();
  return launchDevice(cloud, { cloudSync, system, storage: createFaultyStorage(storage.values) });
}

/** Runs one sync on each of `devices`, in order. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    device.sync.syncNow();
    await advanceClock(2);
  }
}

/** Returns the history of `device` in the form that `history.importRecords` takes. */
export async function readHistory({ sessions, painEntries }) {
  return {
    sessions: await Promise.all((await listAllRecords(sessions)).map(sessions.find)),
    painEntries: await listAllRecords(painEntries),
  };
}
