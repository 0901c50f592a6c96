/** Friday 8 January 2027, 09:00 local time. */
export const TEST_START_TIME = new Date(2027, 0, 8, 9);

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ["nextTick", "queueMicrotask"] });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
}

export function advanceClock(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

/** Cancels every pending timer. `jest.clearAllTimers` alone would also reset the date. */
export function cancelTimers() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}
