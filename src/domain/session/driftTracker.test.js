import { createRunningDriver } from "../../../tests/support/engineDriver";

describe("drift detection", () => {
  test("starts a drift 3 s after the smoothed offset crosses the threshold", () => {
    const driver = createRunningDriver();

    driver.feedPitch(15, 5);

    expect(driver.listEffectTimes("nudge")).toEqual([3.8]);
  });

  test.each([
    ["an offset exactly at the threshold", {}, 12],
    ["looking up", {}, -30],
    [
      "an offset inside a dead zone that exceeds the threshold",
      { rules: { thresholdDeg: 5 }, calibration: { noise: 3 } },
      5.5,
    ],
  ])("ignores %s", (_, options, pitchDeg) => {
    const driver = createRunningDriver(options);

    driver.feedPitch(pitchDeg, 20);

    expect(driver.getTracking().openDrift).toBeNull();
  });

  test("restarts the 3 s when the offset dips below the threshold", () => {
    const driver = createRunningDriver();

    driver.feedPitch(15, 3);
    driver.feedPitch(0, 1);
    driver.feedPitch(15, 3);

    expect(driver.listEffects("nudge")).toEqual([]);
  });

  test("keeps the drift while the offset is within the hysteresis band", () => {
    const driver = createRunningDriver();

    driver.feedPitch(15, 5);
    driver.feedPitch(10.5, 10);

    expect(driver.getTracking().openDrift).toMatchObject({ peakOffsetDeg: 15 });
  });

  test("stops the nudge as soon as the offset falls below the hysteresis bound", () => {
    const driver = createRunningDriver();

    driver.feedPitch(15, 5);
    driver.feedPitch(0, 2);

    expect(driver.listEffectTimes("stopNudge")).toEqual([5.32]);
  });

  test("ends the drift at the dead zone when that is above the hysteresis bound", () => {
    const driver = createRunningDriver({ rules: { thresholdDeg: 6 }, calibration: { noise: 3 } });

    driver.feedPitch(15, 5);
    driver.feedPitch(5, 2);

    expect(driver.getTracking().closedDrifts).toHaveLength(1);
  });
});

describe("nudge schedule", () => {
  test("turns firm and repeats every 5 s after 120 s of drift", () => {
    const driver = createRunningDriver();

    driver.feedPitch(15, 135);

    expect(driver.listEffects("nudge").slice(-4)).toMatchObject([
      { atSec: 113.8, isFirm: false },
      { atSec: 123.8, isFirm: false },
      { atSec: 128.8, isFirm: true },
      { atSec: 133.8, isFirm: true },
    ]);
  });

  test("moves only the first cue for a longer nudge delay", () => {
    const driver = createRunningDriver({ rules: { nudgeDelaySec: 20 } });

    driver.feedPitch(15, 45);

    expect(driver.listEffectTimes("nudge")).toEqual([20.8, 33.8, 43.8]);
  });

  test("counts a drift that ends before a delayed first cue", () => {
    const driver = createRunningDriver({ rules: { nudgeDelaySec: 10 } });

    driver.feedPitch(15, 6);
    driver.feedPitch(0, 2);

    expect(driver.getTracking().closedDrifts).toHaveLength(1);
  });

  test("plays one cue, not a burst, after a gap that skipped several", () => {
    const driver = createRunningDriver();
    driver.feedPitch(15, 128);

    driver.feedSilence(8);
    driver.feedPitch(15, 1);

    expect(driver.listEffectTimes("nudge").slice(-2)).toEqual([123.8, 136]);
  });
});

describe("measured time", () => {
  test("credits a gap under 10 s to the drift before it", () => {
    const driver = createRunningDriver();
    driver.feedPitch(15, 5);

    driver.feedSilence(9);
    driver.feedPitch(0, 1);

    expect(driver.getTracking().closedDriftMs).toBe(10_200);
  });

  test("closes a drift at the last sample before a longer gap", () => {
    const driver = createRunningDriver();
    driver.feedPitch(15, 5);

    driver.feedSilence(11);

    expect(driver.getTracking().closedDrifts).toMatchObject([{ startMs: 5800, endMs: 6960 }]);
  });

  test("stops at the limit even when a gap jumps over it", () => {
    const driver = createRunningDriver({ rules: { limitSec: 5 } });

    driver.feedSilence(8);
    driver.feedPitch(0, 1);

    expect(driver.getState()).toMatchObject({ phase: "ended", tracking: { elapsedMs: 5000 } });
  });
});
