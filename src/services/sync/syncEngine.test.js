import { MAX_BATCH_LENGTH } from "@/domain/sync/batch";

import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { createFakeStorage } from "../../../dev/fakeStorage";
import { advanceClock, installFakeClock } from "../../../tests/support/launchServices";
import {
  generateHeavyHistory,
  launchSyncedDevice,
  listAllRecords,
  MOVED_PAIN_ENTRY,
  PAIN_ENTRY,
  restartDevice,
  syncDevices,
} from "../../../tests/support/syncDevices";

installFakeClock();

const [SESSION_RECORD] = generateHeavyHistory(1).sessions;
const SYNCED_SESSION = { ...SESSION_RECORD.session, drifts: [] };

let first;
let second;
beforeEach(async () => {
  first = await launchSyncedDevice(createFakeCloud());
  second = await launchSyncedDevice(first.cloud);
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
    await first.painEntries.save(PAIN_ENTRY);
    await advanceClock(2);

    expect(first.cloudSync.listTexts()).toEqual([expect.stringContaining("Private note")]);
  });

  test("does not delay a save while the cloud is slow", async () => {
    first.cloudSync.setDelay(60_000);
    await syncDevices(first);

    await first.painEntries.save(PAIN_ENTRY);

    expect(first.storage.values.get("painEntries/2027-01")).toContain("Private note");
  });

  test.each(["offline", "notSignedIn", "storageFull"])(
    "resumes after a restart while %s",
    async (code) => {
      first.cloudSync.setErrorCode(code);
      await first.painEntries.save(PAIN_ENTRY);
      await syncDevices(first);

      await restartDevice(first);
      first.cloudSync.setErrorCode(null);
      await advanceClock(2);

      expect(first.cloudSync.listTexts()).toHaveLength(1);
    },
  );

  test("includes an edit that was made while its month was being pushed", async () => {
    const { push } = first.cloudSync;
    jest.spyOn(first.cloudSync, "push").mockImplementationOnce(async (texts, connection) => {
      await first.painEntries.save({ ...PAIN_ENTRY, note: "Edited note" });
      return push(texts, connection);
    });

    await first.painEntries.save(PAIN_ENTRY);
    await advanceClock(5);

    expect(first.cloudSync.listTexts()).toEqual([expect.stringContaining("Edited note")]);
  });

  test("leaves out a change that has not reached local storage", async () => {
    const device = await launchSyncedDevice(first.cloud, { storage: createFakeStorage() });
    device.storage.setFull(true);

    await device.painEntries.save(PAIN_ENTRY);
    await syncDevices(device);

    expect(device.cloudSync.listTexts()).toEqual([]);
  });

  test("removes the content of a deleted pain entry from the cloud", async () => {
    await first.painEntries.save(PAIN_ENTRY);
    await syncDevices(first, second);

    await second.painEntries.remove(PAIN_ENTRY);
    await syncDevices(second);

    expect(second.cloudSync.listTexts().flatMap((text) => JSON.parse(text).records)).toEqual([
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
    first.cloudSync.addBatch(encodeSessionBatch());

    second.appState.enterForeground();
    await advanceClock(1);

    expect(await listAllRecords(second.sessions)).toHaveLength(1);
  });

  test("announces changed history", async () => {
    const onHistoryChanged = jest.fn();
    second.on("historyChanged", onHistoryChanged);
    first.cloudSync.addBatch(encodeSessionBatch());

    await syncDevices(second, second);

    expect(onHistoryChanged).toHaveBeenCalledTimes(1);
  });

  test("moves a pain entry to its new month", async () => {
    await first.painEntries.save(PAIN_ENTRY);
    await syncDevices(first, second);

    await first.painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);
    await syncDevices(first, second);

    expect(await listAllRecords(second.painEntries)).toEqual([MOVED_PAIN_ENTRY]);
  });

  test("removes deleted content that another phone uploads late", async () => {
    await first.painEntries.save(PAIN_ENTRY);
    await syncDevices(first);
    const [staleText] = first.cloudSync.listTexts();
    await first.painEntries.remove(PAIN_ENTRY);
    await syncDevices(first);

    first.cloudSync.addBatch(staleText);
    await syncDevices(first);

    expect(first.cloudSync.listTexts()).toEqual([expect.stringContaining('"isDeleted":true')]);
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
    await first.calibrations.addToArchive({
      ...fields,
      capturedAt: at,
      createdAt: at,
      updatedAt: at,
      active: true,
    });

    await syncDevices(first, second);

    expect(await second.calibrations.replica.listRecords("2027-01")).toMatchObject([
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
    first.cloudSync.addBatch(text);
    first.cloudSync.addBatch(encodeSessionBatch());

    await syncDevices(first);

    expect(await listAllRecords(first.sessions)).toEqual([SESSION_RECORD.session]);
  });

  test("skips an invalid record and keeps the rest of its batch", async () => {
    const invalidSession = { ...SYNCED_SESSION, id: "invalid", durationSec: -1 };
    first.cloudSync.addBatch(encodeSessionBatch({ records: [invalidSession, SYNCED_SESSION] }));

    await syncDevices(first);

    expect(await listAllRecords(first.sessions)).toEqual([SESSION_RECORD.session]);
  });

  test("leaves a batch of a newer format in the cloud and asks for an update", async () => {
    first.cloudSync.addBatch(encodeSessionBatch({ format: 2 }));

    await syncDevices(first, first);

    expect(first.cloudSync.listTexts()).toHaveLength(1);
    expect(first.sync.store.getState().status).toBe("needsUpdate");
  });

  test("starts from the beginning when the cursor is from an earlier format", async () => {
    first.cloudSync.addBatch(encodeSessionBatch());
    first.storage.values.set("syncCursor", '{"format":0,"since":"9","hasNewerFormat":true}');

    await syncDevices(first);

    expect(await listAllRecords(first.sessions)).toHaveLength(1);
  });

  test("stores nothing that arrives after sync was turned off", async () => {
    first.cloudSync.addBatch(encodeSessionBatch());
    first.cloudSync.setDelay(5000);
    await syncDevices(first);

    await first.sync.turnOff();
    await advanceClock(10);

    expect(await listAllRecords(first.sessions)).toEqual([]);
  });
});
