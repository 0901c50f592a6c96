import { createRepositories } from "@/repositories/createRepositories";
import { createNoticeService } from "@/services/noticeService";
import { createSettingsService } from "@/services/settingsService";
import { createSyncService } from "@/services/sync/syncService";

import { createFaultyStorage } from "./faultyStorage";
import { advanceClock, TEST_START_TIME } from "./launchServices";
import { createFakeCloudSync } from "../../dev/fakeCloudSync";
import { createFakeAppState } from "../../dev/fakePhoneState";
import { createFakeSystem } from "../../dev/fakeSystem";
import { generateSampleHistory, HEAVY_USE } from "../../dev/sampleHistory";

export const PAIN_ENTRY = {
  id: "pain-1",
  at: "2027-01-08T08:00:00.000Z",
  localDate: "2027-01-08",
  area: "neck",
  intensity: 4,
  note: "Private note",
  updatedAt: "2027-01-08T08:00:00.000Z",
};

/** PAIN_ENTRY after an edit that moves it to the month before. */
export const MOVED_PAIN_ENTRY = {
  ...PAIN_ENTRY,
  at: "2026-12-30T08:00:00.000Z",
  localDate: "2026-12-30",
  updatedAt: "2027-01-08T08:30:00.000Z",
};

/** Returns `dayCount` whole days of 8 sessions and 2 pain entries, ending yesterday. */
export function generateHeavyHistory(dayCount) {
  const nowMs = new Date(TEST_START_TIME).setHours(0) - 1;
  return generateSampleHistory({ nowMs, dayCount, profile: HEAVY_USE });
}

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
  const notices = createNoticeService();
  const settings = createSettingsService({ repositories });
  const sync = createSyncService({ adapters, repositories, settings, notices });
  await repositories.open();
  await settings.load();
  await sync.load();
  return { ...adapters, ...repositories, cloud, notices, settings, sync };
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

export async function storeHistory(device, { sessions, painEntries }) {
  await device.sessions.saveMany(sessions);
  await device.painEntries.saveMany(painEntries);
}

/** Returns every record of the session or pain entry `repository`, ordered by id. */
export async function listAllRecords(repository) {
  const months = await repository.listMonths();
  const records = (await Promise.all(months.map(repository.listByMonth))).flat();
  return records.sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns the history of `device` in the form that `storeHistory` takes. */
export async function readHistory({ sessions, painEntries }) {
  return {
    sessions: await Promise.all((await listAllRecords(sessions)).map(sessions.find)),
    painEntries: await listAllRecords(painEntries),
  };
}
