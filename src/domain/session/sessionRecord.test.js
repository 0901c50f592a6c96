import { createSessionRecord } from "./sessionRecord";

const CHECKPOINT = {
  id: "a",
  startedAt: "2027-01-08T09:00:00.000Z",
  elapsedMs: 1_000_000,
  spanMs: 1_030_000,
};

test("does not accumulate rounding errors over many drifts", () => {
  const drifts = Array.from({ length: 100 }, (_, index) => ({
    startMs: index * 10_000,
    endMs: index * 10_000 + 1400,
    peakOffsetDeg: 15,
  }));

  expect(createSessionRecord(CHECKPOINT, drifts).session.heldTallSec).toBe(860);
});

test("includes paused time in endedAt but not in the duration", () => {
  expect(createSessionRecord(CHECKPOINT, []).session).toMatchObject({
    durationSec: 1000,
    endedAt: "2027-01-08T09:17:10.000Z",
  });
});
