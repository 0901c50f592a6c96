import { SyncError } from "@/domain/sync/syncError";

import { createSyncScheduler } from "./syncScheduler";
import { advanceClock, installFakeClock } from "../../../tests/support/fakeClock";

installFakeClock();

function createRecordingScheduler(runSync = async () => {}) {
  const startMs = Date.now();
  const runTimesSec = [];
  const scheduler = createSyncScheduler(() => {
    runTimesSec.push(Math.round((Date.now() - startMs) / 1000));
    return runSync();
  });
  return { scheduler, runTimesSec };
}

const rejectAsOffline = (options) =>
  Promise.reject(new SyncError("offline", "No network", options));

test("doubles the retry delay up to five minutes", async () => {
  const { runTimesSec } = createRecordingScheduler(rejectAsOffline);

  await advanceClock(1000);

  expect(runTimesSec).toEqual([1, 6, 16, 36, 76, 156, 316, 616, 916]);
});

test("keeps the backoff after a local change", async () => {
  const { scheduler, runTimesSec } = createRecordingScheduler(rejectAsOffline);
  await advanceClock(2);

  scheduler.runAfterChange();
  await advanceClock(5);

  expect(runTimesSec).toEqual([1, 6]);
});

test("waits for the delay that the cloud asked for, even on request", async () => {
  const { scheduler, runTimesSec } = createRecordingScheduler(() =>
    rejectAsOffline({ retryAfterMs: 30_000 }),
  );
  await advanceClock(2);

  scheduler.runNow();
  await advanceClock(40);

  expect(runTimesSec).toEqual([1, 31]);
});

test("runs again after a change during a run", async () => {
  const { scheduler, runTimesSec } = createRecordingScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 10_000)),
  );
  await advanceClock(2);

  scheduler.runAfterChange();
  await advanceClock(60);

  expect(runTimesSec).toEqual([1, 12]);
});

test("never runs after it is stopped", async () => {
  const { scheduler, runTimesSec } = createRecordingScheduler();

  scheduler.stop();
  scheduler.runNow();
  await advanceClock(1000);

  expect(runTimesSec).toEqual([]);
});
