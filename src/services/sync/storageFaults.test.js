import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { runWithFaultAtEveryWrite, STORAGE_FAULTS } from "../../../tests/support/faultyStorage";
import { advanceClock, installFakeClock } from "../../../tests/support/launchServices";
import {
  generateHeavyHistory,
  launchDevice,
  launchSyncedDevice,
  listAllRecords,
  MOVED_PAIN_ENTRY,
  PAIN_ENTRY,
  readHistory,
  restartDevice,
  storeHistory,
  syncDevices,
} from "../../../tests/support/syncDevices";

installFakeClock();

const RETRY_TIMEOUT_SEC = 30;

describe.each(STORAGE_FAULTS)("a %s at any storage write", (fault) => {
  test("of a first sync loses and duplicates nothing", () =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const { sessions, painEntries } = generateHeavyHistory(1);
      const other = await launchSyncedDevice(createFakeCloud());
      await storeHistory(other, { sessions: sessions.slice(0, 4), painEntries: [painEntries[0]] });
      await syncDevices(other);
      const device = await launchDevice(other.cloud, { storage });
      await storeHistory(device, { sessions: sessions.slice(4), painEntries: [painEntries[1]] });

      injectFault();
      device.sync.turnOn();
      await advanceClock(RETRY_TIMEOUT_SEC);
      const restarted = await restartDevice(device);
      if (!restarted.settings.store.getState().syncEnabled) await restarted.sync.turnOn();
      await syncDevices(restarted, other);

      expect(await readHistory(restarted)).toEqual({ sessions, painEntries });
      expect(await readHistory(other)).toEqual({ sessions, painEntries });
      expect(other.cloudSync.listTexts()).toHaveLength(4);
    }));

  test.each([
    [
      "moving a pain entry to another month",
      (entries) => entries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY),
      [MOVED_PAIN_ENTRY],
    ],
    ["deleting a pain entry", (entries) => entries.remove(PAIN_ENTRY), []],
  ])("of %s applies it to both phones or to neither", (_, applyChange, changedEntries) =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const other = await launchSyncedDevice(createFakeCloud());
      const device = await launchSyncedDevice(other.cloud, { storage });
      await device.painEntries.save(PAIN_ENTRY);
      await syncDevices(device, other);
      let expectedEntries = [PAIN_ENTRY];

      injectFault();
      applyChange(device.painEntries).then(() => {
        expectedEntries = changedEntries;
      });
      await advanceClock(RETRY_TIMEOUT_SEC);
      const restarted = await restartDevice(device);
      await syncDevices(restarted, other);

      expect(await listAllRecords(restarted.painEntries)).toEqual(expectedEntries);
      expect(await listAllRecords(other.painEntries)).toEqual(expectedEntries);
      expect(other.cloudSync.listTexts()).toHaveLength(1);
    }),
  );

  test("of downloading a moved pain entry stores it once", () =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const other = await launchSyncedDevice(createFakeCloud());
      const device = await launchSyncedDevice(other.cloud, { storage });
      await other.painEntries.save(PAIN_ENTRY);
      await syncDevices(other, device);
      await other.painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

      injectFault();
      await syncDevices(other, device);
      const restarted = await restartDevice(device);
      await syncDevices(restarted);

      expect(await listAllRecords(restarted.painEntries)).toEqual([MOVED_PAIN_ENTRY]);
    }));
});
