import { MAX_BATCH_LENGTH } from "@/domain/sync/batch";

import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { createFakeStorage } from "../../../dev/fakeStorage";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import {
  generateHeavyHistory,
  listAllRecords,
  MOVED_PAIN_ENTRY,
  PAIN_ENTRY,
} from "../../../tests/support/historyRecords";
import { launchSyncedDevice, restartDevice, syncDevices } from "../../../tests/support/syncDevices";

installFakeClock();

const [SESSION_RECORD] = generateHeavyHistory(1).sessions;
const SYNCED_SESSION = { ...SESSION_RECORD.session, drifts: [] };

let firstDevice;
let secondDevice;
beforeEach(async () => {
  firstDevice = await launchSyncedDevice(createFakeCloud());
  secondDevice = await launchSyncedDevice(firstDevice.cloud);
});

function encodeSessionBatch(fields) {
  return JSON.stringify({
    format: 1,
    kind: "sessions",
    month: "2027-01",
    records: [SYNCED_SESSION],
    ...fields,
  });
}

describe("upload", () => {
  test("follows a save without a request", async () => {
    await firstDevice.painEntries.save(PAIN_ENTRY);
    await advanceClock(2);

    expect(firstDevice.cloudSync.listTexts()).toEqual([expect.stringContaining("Private note")]);
  });

  test("does not delay a save while the cloud is slow", async () => {
    firstDevice.cloudSync.setDelay(60_000);
    await syncDevices(firstDevice);

    await firstDevice.painEntries.save(PAIN_ENTRY);

    expect(firstDevice.storage.values.get("painEntries/2027-01")).toContain("Private note");
  });

  test.each(["offline", "notSignedIn", "storageFull"])(
    "resumes after a restart while %s",
    async (code) => {
      firstDevice.cloudSync.setErrorCode(code);
      await firstDevice.painEntries.save(PAIN_ENTRY);
      await syncDevices(firstDevice);

      await restartDevice(firstDevice);
      firstDevice.cloudSync.setErrorCode(null);
      await advanceClock(2);

      expect(firstDevice.cloudSync.listTexts()).toHaveLength(1);
    },
  );

  test("includes an edit that was made while its month was being pushed", async () => {
    const { push } = firstDevice.cloudSync;
    jest.spyOn(firstDevice.cloudSync, "push").mockImplementationOnce(async (texts, connection) => {
      await firstDevice.painEntries.save({ ...PAIN_ENTRY, note: "Edited note" });
      return push(texts, connection);
    });

    await firstDevice.painEntries.save(PAIN_ENTRY);
    await advanceClock(5);

    expect(firstDevice.cloudSync.listTexts()).toEqual([expect.stringContaining("Edited note")]);
  });

  test("leaves out a change that has not reached local storage", async () => {
    const device = await launchSyncedDevice(firstDevice.cloud, { storage: createFakeStorage() });
    device.storage.setFull(true);

    await device.painEntries.save(PAIN_ENTRY);
    await syncDevices(device);

    expect(device.cloudSync.listTexts()).toEqual([]);
  });

  test("removes the content of a deleted pain entry from the cloud", async () => {
    await firstDevice.painEntries.save(PAIN_ENTRY);
    await syncDevices(firstDevice, secondDevice);

    await secondDevice.painEntries.remove(PAIN_ENTRY);
    await syncDevices(secondDevice);

    expect(secondDevice.cloudSync.listTexts().flatMap((text) => JSON.parse(text).records)).toEqual([
      {
        id: "pain-1",
        updatedAt: expect.any(String),
        deviceId: expect.any(String),
        isDeleted: true,
      },
    ]);
  });
});

describe("download", () => {
  test("runs when the app returns to the foreground", async () => {
    firstDevice.cloudSync.addBatch(encodeSessionBatch());

    secondDevice.appState.enterForeground();
    await advanceClock(1);

    expect(await listAllRecords(secondDevice.sessions)).toHaveLength(1);
  });

  test("emits historyChanged once", async () => {
    const onHistoryChanged = jest.fn();
    secondDevice.on("historyChanged", onHistoryChanged);
    firstDevice.cloudSync.addBatch(encodeSessionBatch());

    await syncDevices(secondDevice, secondDevice);

    expect(onHistoryChanged).toHaveBeenCalledTimes(1);
  });

  test("moves a pain entry to its new month", async () => {
    await firstDevice.painEntries.save(PAIN_ENTRY);
    await syncDevices(firstDevice, secondDevice);

    await firstDevice.painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);
    await syncDevices(firstDevice, secondDevice);

    expect(await listAllRecords(secondDevice.painEntries)).toEqual([MOVED_PAIN_ENTRY]);
  });

  test("removes deleted content that another phone uploads late", async () => {
    await firstDevice.painEntries.save(PAIN_ENTRY);
    await syncDevices(firstDevice);
    const [staleText] = firstDevice.cloudSync.listTexts();
    await firstDevice.painEntries.remove(PAIN_ENTRY);
    await syncDevices(firstDevice);

    firstDevice.cloudSync.addBatch(staleText);
    await syncDevices(firstDevice);

    expect(firstDevice.cloudSync.listTexts()).toEqual([
      expect.stringContaining('"isDeleted":true'),
    ]);
  });

  test("stores another phone's calibration as inactive", async () => {
    const { at } = PAIN_ENTRY;
    const fields = {
      id: "calibration-1",
      mode: "earbud",
      neutralPitch: 2,
      noise: 1,
      thresholdDeg: 12,
    };
    await firstDevice.calibrations.addToArchive({
      ...fields,
      capturedAt: at,
      createdAt: at,
      updatedAt: at,
      active: true,
    });

    await syncDevices(firstDevice, secondDevice);

    expect(await secondDevice.calibrations.replica.listRecords("2027-01")).toMatchObject([
      { ...fields, active: false },
    ]);
  });

  test.each([
    ["text that is not JSON", "{"],
    ["null", "null"],
    ["an unknown kind", encodeSessionBatch({ kind: "settings" })],
    ["a record of another month", encodeSessionBatch({ month: "2026-12" })],
    [
      "an oversized batch",
      encodeSessionBatch({ records: [{ ...SYNCED_SESSION, id: "x".repeat(MAX_BATCH_LENGTH) }] }),
    ],
  ])("skips %s and reads the next batch", async (_, text) => {
    firstDevice.cloudSync.addBatch(text);
    firstDevice.cloudSync.addBatch(encodeSessionBatch());

    await syncDevices(firstDevice);

    expect(await listAllRecords(firstDevice.sessions)).toEqual([SESSION_RECORD.session]);
  });

  test("skips an invalid record and keeps the rest of its batch", async () => {
    const invalidSession = { ...SYNCED_SESSION, id: "invalid", durationSec: -1 };
    firstDevice.cloudSync.addBatch(
      encodeSessionBatch({ records: [invalidSession, SYNCED_SESSION] }),
    );

    await syncDevices(firstDevice);

    expect(await listAllRecords(firstDevice.sessions)).toEqual([SESSION_RECORD.session]);
  });

  test("leaves a batch of a newer format in the cloud and asks for an update", async () => {
    firstDevice.cloudSync.addBatch(encodeSessionBatch({ format: 2 }));

    await syncDevices(firstDevice, firstDevice);

    expect(firstDevice.cloudSync.listTexts()).toHaveLength(1);
    expect(firstDevice.sync.store.getState().status).toBe("needsUpdate");
  });

  test("starts from the beginning when the cursor is from an earlier format", async () => {
    firstDevice.cloudSync.addBatch(encodeSessionBatch());
    firstDevice.storage.values.set("syncCursor", '{"format":0,"since":"9","hasNewerFormat":true}');

    await syncDevices(firstDevice);

    expect(await listAllRecords(firstDevice.sessions)).toHaveLength(1);
  });

  test("stores nothing that arrives after sync was turned off", async () => {
    firstDevice.cloudSync.addBatch(encodeSessionBatch());
    firstDevice.cloudSync.setDelay(5000);
    await syncDevices(firstDevice);

    await firstDevice.sync.turnOff();
    await advanceClock(10);

    expect(await listAllRecords(firstDevice.sessions)).toEqual([]);
  });
});
