import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import { runWithFaultAtEveryWrite, STORAGE_FAULTS } from "../../../tests/support/faultyStorage";
import {
  generateHeavyHistory,
  listAllRecords,
  MOVED_PAIN_ENTRY,
  PAIN_ENTRY,
} from "../../../tests/support/historyRecords";
import {
  launchDevice,
  launchSyncedDevice,
  readHistory,
  restartDevice,
  syncDevices,
} from "../../../tests/support/syncDevices";

installFakeClock();

const RETRY_TIMEOUT_SEC = 30;

describe.each(STORAGE_FAULTS)("a %s at any storage write", (fault) => {
  test("of a first sync loses and duplicates nothing", () =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const { sessions, painEntries } = generateHeavyHistory(1);
      const otherDevice = await launchSyncedDevice(createFakeCloud());
      await otherDevice.history.importRecords({
        sessions: sessions.slice(0, 4),
        painEntries: [painEntries[0]],
      });
      await syncDevices(otherDevice);
      const device = await launchDevice(otherDevice.cloud, { storage });
      await device.history.importRecords({
        sessions: sessions.slice(4),
        painEntries: [painEntries[1]],
      });

      injectFault();
      device.sync.turnOn();
      await advanceClock(RETRY_TIMEOUT_SEC);
      const restartedDevice = await restartDevice(device);
      if (!restartedDevice.settings.store.getState().syncEnabled) {
        await restartedDevice.sync.turnOn();
      }
      await syncDevices(restartedDevice, otherDevice);

      expect(await readHistory(restartedDevice)).toEqual({ sessions, painEntries });
      expect(await readHistory(otherDevice)).toEqual({ sessions, painEntries });
      expect(otherDevice.cloudSync.listTexts()).toHaveLength(4);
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
      const otherDevice = await launchSyncedDevice(createFakeCloud());
      const device = await launchSyncedDevice(otherDevice.cloud, { storage });
      await device.painEntries.save(PAIN_ENTRY);
      await syncDevices(device, otherDevice);
      let expectedEntries = [PAIN_ENTRY];

      injectFault();
      applyChange(device.painEntries).then(() => {
        expectedEntries = changedEntries;
      });
      await advanceClock(RETRY_TIMEOUT_SEC);
      const restartedDevice = await restartDevice(device);
      await syncDevices(restartedDevice, otherDevice);

      expect(await listAllRecords(restartedDevice.painEntries)).toEqual(expectedEntries);
      expect(await listAllRecords(otherDevice.painEntries)).toEqual(expectedEntries);
      expect(otherDevice.cloudSync.listTexts()).toHaveLength(1);
    }),
  );

  test("of downloading a moved pain entry stores it once", () =>
    runWithFaultAtEveryWrite(fault, async (storage, injectFault) => {
      const otherDevice = await launchSyncedDevice(createFakeCloud());
      const device = await launchSyncedDevice(otherDevice.cloud, { storage });
      await otherDevice.painEntries.save(PAIN_ENTRY);
      await syncDevices(otherDevice, device);
      await otherDevice.painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

      injectFault();
      await syncDevices(otherDevice, device);
      const restartedDevice = await restartDevice(device);
      await syncDevices(restartedDevice);

      expect(await listAllRecords(restartedDevice.painEntries)).toEqual([MOVED_PAIN_ENTRY]);
    }));
});
