import { getSum } from "@/utils/statistics";

import { createFakeCloud } from "../../../dev/fakeCloudSync";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";
import { createFaultyStorage } from "../../../tests/support/faultyStorage";
import { generateHeavyHistory, PAIN_ENTRY } from "../../../tests/support/historyRecords";
import { launchDevice } from "../../../tests/support/syncDevices";

installFakeClock();

/** Returns the number of characters that `action` reads from and writes to `storage`. */
async function measureTraffic(storage, action) {
  const getItem = jest.spyOn(storage, "getItem").mockClear();
  const setItem = jest.spyOn(storage, "setItem").mockClear();
  await action();
  const readValues = await Promise.all(getItem.mock.results.map(({ value }) => value));
  const writtenValues = setItem.mock.calls.map(([, value]) => value);
  return getSum([...readValues, ...writtenValues].map((value) => value?.length ?? 0));
}

async function launchWithHistory(dayCount) {
  const device = await launchDevice(createFakeCloud());
  await device.history.importRecords(generateHeavyHistory(dayCount));
  return device;
}

async function runFirstSync({ sync }) {
  await sync.turnOn();
  await advanceClock(3);
}

/** Returns each state that a timer, which is outside the sync run, sees during a first sync. */
async function sampleFirstSync(device, status) {
  const states = new Set();
  const timer = setInterval(() => states.add(device.sync.store.getState()), 1);
  await runFirstSync(device);
  clearInterval(timer);
  return [...states].filter((state) => state.status === status);
}

async function measureFirstSync(dayCount) {
  const uploader = await launchWithHistory(dayCount);
  const downloader = await launchDevice(uploader.cloud);
  const uploadTraffic = await measureTraffic(uploader.storage, () => runFirstSync(uploader));
  return uploadTraffic + (await measureTraffic(downloader.storage, () => runFirstSync(downloader)));
}

async function measureLaunchAndSave(dayCount) {
  const device = await launchWithHistory(dayCount);
  await runFirstSync(device);
  device.storage.kill();
  const storage = createFaultyStorage(device.storage.values);
  return measureTraffic(storage, async () => {
    const { painEntries, sessions } = await launchDevice(device.cloud, { storage });
    await sessions.save(generateHeavyHistory(1).sessions[0]);
    await painEntries.save(PAIN_ENTRY);
  });
}

test("the storage traffic of a first sync is proportional to the history", async () => {
  expect((await measureFirstSync(360)) / (await measureFirstSync(90))).toBeLessThan(4.4);
});

test("the storage traffic of start-up and a save does not grow with synced history", async () => {
  expect((await measureLaunchAndSave(180)) / (await measureLaunchAndSave(30))).toBeCloseTo(1);
});

test("an upload reports its progress and yields between partitions", async () => {
  const states = await sampleFirstSync(await launchWithHistory(30), "uploading");

  expect(states.map(({ progress }) => progress)).toEqual([0, 0.25, 0.5, 0.75]);
});

test("a download reports its record count and yields between partitions", async () => {
  const uploader = await launchWithHistory(30);
  await runFirstSync(uploader);

  const states = await sampleFirstSync(await launchDevice(uploader.cloud), "downloading");

  expect(states.map(({ recordCount }) => recordCount)).toEqual([184, 240, 286]);
});
