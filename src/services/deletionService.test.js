import { createFakeCloudSync } from "../../dev/fakeCloudSync";
import { advanceClock, installFakeClock } from "../../tests/support/fakeClock";
import {
  createFaultyStorage,
  runWithFaultAtEveryWrite,
  STORAGE_FAULTS,
} from "../../tests/support/faultyStorage";
import { generateHeavyHistory } from "../../tests/support/historyRecords";
import { launchCalibratedApp, launchServices } from "../../tests/support/launchServices";
import { beginSession } from "../../tests/support/sessionDriver";

installFakeClock();

async function launchWithSyncedData(adapters) {
  const app = await launchCalibratedApp({ adapters });
  await app.services.history.importRecords(generateHeavyHistory(1));
  await app.adapters.storage.setItem("quarantine/painEntries/2026-12", "{unreadable");
  await app.services.sync.turnOn();
  await advanceClock(2);
  return app;
}

test("removes history, settings, sync state and quarantined records", async () => {
  const { adapters, services } = await launchWithSyncedData();

  await services.deletion.deleteAllData();

  expect(await adapters.storage.getAllKeys()).toEqual(["format"]);
});

test("returns the services to their first-launch state", async () => {
  const { services } = await launchWithSyncedData();

  await services.deletion.deleteAllData();

  expect(services.settings.store.getState()).toMatchObject({
    onboardingDone: false,
    syncEnabled: false,
  });
  expect(services.calibrations.store.getState().current).toEqual([]);
  expect(services.sync.store.getState()).toMatchObject({ status: "off", hasCloudCopy: false });
});

test("keeps the cached entitlement", async () => {
  const { adapters, services } = await launchWithSyncedData();
  adapters.billing.grantProduct("lifetime");

  await services.deletion.deleteAllData();

  expect(await adapters.storage.getItem("entitlement")).toContain('"productId":"lifetime"');
});

test("keeps the usage of today only", async () => {
  const { adapters, services } = await launchWithSyncedData();
  await services.allowance.recordCheckIn("2027-01-07");
  await services.allowance.recordCheckIn("2027-01-08");

  await services.deletion.deleteAllData();

  expect(await adapters.storage.getItem("dailyUsage")).toBe(
    '{"date":"2027-01-08","checkInsUsed":1}',
  );
});

test("keeps the cloud copy", async () => {
  const { adapters, services } = await launchWithSyncedData();

  await services.deletion.deleteAllData();
  await advanceClock(600);

  expect(adapters.cloudSync.listTexts()).toHaveLength(4);
});

test("removes exported files", async () => {
  const { adapters, services } = await launchWithSyncedData();
  adapters.fileSharing.cachedFiles.set("history.csv", "id");

  await services.deletion.deleteAllData();

  expect(adapters.fileSharing.cachedFiles.size).toBe(0);
});

test("leaves nothing of a session that was running", async () => {
  const app = await launchWithSyncedData();
  await beginSession(app);
  await advanceClock(8);

  await app.services.deletion.deleteAllData();
  await advanceClock(30);

  expect(await app.adapters.storage.getAllKeys()).toEqual(["format"]);
});

test("leaves nothing of a download that was in flight", async () => {
  const cloudSync = createFakeCloudSync();
  await launchWithSyncedData({ cloudSync });
  const { adapters, services } = await launchServices({ cloudSync });
  await services.sync.turnOn();
  cloudSync.setDelay(5000);
  await advanceClock(2);

  await services.deletion.deleteAllData();
  await advanceClock(30);

  expect(await adapters.storage.getAllKeys()).toEqual(["format"]);
});

test("works while storage is full, and discards the writes that were waiting", async () => {
  const { adapters, services } = await launchWithSyncedData();
  adapters.storage.setFull(true);
  await services.history.importRecords(generateHeavyHistory(2));

  await services.deletion.deleteAllData();
  adapters.storage.setFull(false);
  await advanceClock(30);

  expect(await adapters.storage.getAllKeys()).toEqual(["format"]);
});

test.each(STORAGE_FAULTS)("deletes everything or nothing after a %s at any write", (fault) =>
  runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
    const readHistoryValues = () =>
      [...storage.values].filter(([key]) => !/^(sync|settings)/.test(key));
    const { services } = await launchWithSyncedData({ storage });
    const initialValues = readHistoryValues();

    injectFault();
    services.deletion.deleteAllData();
    await advanceClock(30);
    const isCommitted = storage.values.has("deletionRequest") || !storage.values.has("settings");
    storage.kill();
    await launchServices({ storage: createFaultyStorage(storage.values) });

    if (isCommitted) expect([...storage.values.keys()]).toEqual(["format"]);
    else expect(readHistoryValues()).toEqual(initialValues);
  }),
);
