import {
  createEngineDriver,
  createRunningDriver,
  RIGHT_CALIBRATION,
} from "../../../tests/support/engineDriver";

describe("neutral check", () => {
  test("starts after the 2 s lead-in and 1 s at neutral", () => {
    const driver = createEngineDriver();

    driver.feedPitch(5, 4);

    expect(driver.listEffectTimes("started")).toEqual([3]);
  });

  test.each([7, -7])("reports a mismatch after 5 s at %d°", (pitchDeg) => {
    const driver = createEngineDriver();

    driver.feedPitch(pitchDeg, 5.1);

    expect(driver.getState()).toMatchObject({ phase: "neutralCheck", isMismatched: true });
  });

  test("keeps checking after a mismatch", () => {
    const driver = createEngineDriver();

    driver.feedPitch(20, 10);
    driver.feedPitch(0, 2);

    expect(driver.getState().phase).toBe("running");
  });

  test("measures from the saved neutral after Start anyway", () => {
    const driver = createEngineDriver();
    driver.feedPitch(9, 6);

    driver.dispatchEvent({ type: "startAnyway" });

    expect(driver.getState()).toMatchObject({ phase: "running", offsetDeg: 9 });
  });

  test("uses the calibration of the side that is streaming", () => {
    const left = { ...RIGHT_CALIBRATION, earbudSide: "left", neutralPitch: 25, active: false };
    const driver = createEngineDriver({ calibrations: [left, RIGHT_CALIBRATION] });

    driver.feedPitch(25, 4, "left");

    expect(driver.getState()).toMatchObject({ phase: "running", offsetDeg: 0 });
  });

  test("cancels a session that has not begun after 3 min", () => {
    const driver = createEngineDriver();

    driver.feedPitch(20, 200);

    expect(driver.listEffectTimes("cancelled")).toEqual([180]);
  });
});

test("keeps the offset continuous when the streaming earbud changes", () => {
  const driver = createRunningDriver();

  driver.feedPitch(4, 2, "right");
  driver.feedPitch(30, 5, "left");

  expect(driver.getState().offsetDeg).toBe(4);
});

test("does not take the movement of an earbud being pulled out for posture", () => {
  const driver = createRunningDriver();

  driver.feedPitch(40, 0.4, "right");
  driver.feedSilence(1);
  driver.feedPitch(25, 5, "left");

  expect(driver.getState().offsetDeg).toBe(0);
});

describe("sensor loss", () => {
  test("pauses 10 s after the last sample", () => {
    const driver = createRunningDriver();

    driver.feedSilence(20);

    expect(driver.listEffectTimes("paused")).toEqual([10]);
  });

  test("ends 60 s after the last sample", () => {
    const driver = createRunningDriver();

    driver.feedSilence(70);

    expect(driver.listEffects("ended")).toMatchObject([{ endReason: "sensorLost", atSec: 59.96 }]);
  });

  test("repeats the neutral check before an earbud session resumes", () => {
    const driver = createRunningDriver();

    driver.feedSilence(20);
    driver.feedPitch(0, 5);

    expect(driver.listEffectTimes("resumed")).toEqual([23]);
  });

  test("counts neither the pause nor the repeated check as session time", () => {
    const driver = createRunningDriver();

    driver.feedSilence(20);
    driver.feedPitch(0, 5);

    expect(driver.getTracking().elapsedMs).toBe(3920);
  });

  test("ends when the repeated check goes unanswered for 60 s", () => {
    const driver = createRunningDriver();

    driver.feedSilence(20);
    driver.feedPitch(30, 70);

    expect(driver.listEffects("ended")).toMatchObject([{ endReason: "sensorLost", atSec: 80 }]);
  });
});

describe("recalibration", () => {
  function createRecalibratingDriver() {
    const driver = createRunningDriver({ rules: { thresholdDeg: 9 } });
    driver.dispatchEvent({ type: "recalibrate" });
    return driver;
  }

  test("captures a new neutral and keeps the threshold", () => {
    const driver = createRecalibratingDriver();

    driver.feedPitch(20, 9);

    expect(driver.listEffects("captured")).toMatchObject([
      { calibration: { neutralPitch: 20, thresholdDeg: 9, earbudSide: "right" } },
    ]);
  });

  test("continues from the new neutral", () => {
    const driver = createRecalibratingDriver();

    driver.feedPitch(20, 9);

    expect(driver.getState()).toMatchObject({ phase: "running", offsetDeg: 0 });
  });

  test("holds the timers during the capture", () => {
    const driver = createRecalibratingDriver();

    driver.feedPitch(20, 9);

    expect(driver.getTracking().elapsedMs).toBe(2920);
  });

  test("keeps the previous neutral when cancelled", () => {
    const driver = createRecalibratingDriver();
    driver.feedPitch(20, 6);

    driver.dispatchEvent({ type: "cancelRecalibration" });
    driver.feedPitch(20, 1);

    expect(driver.getState()).toMatchObject({ phase: "running", offsetDeg: 20 });
  });

  test("returns to the session when a failed capture goes unanswered", () => {
    const driver = createRecalibratingDriver();

    driver.feedPitch(20, 5);
    driver.feedPitch(0, 60);

    expect(driver.getState()).toMatchObject({ phase: "running", offsetDeg: 0 });
  });

  test("pauses when the earbuds disconnect during the capture", () => {
    const driver = createRecalibratingDriver();

    driver.feedSilence(11);

    expect(driver.getState().phase).toBe("paused");
  });
});

describe("snooze", () => {
  function createSnoozedDriver() {
    const driver = createRunningDriver();
    driver.dispatchEvent({ type: "snooze" });
    return driver;
  }

  test("silences cues for 5 min", () => {
    const driver = createSnoozedDriver();

    driver.feedPitch(15, 305);

    expect(driver.listEffectTimes("nudge")).toEqual([303.8]);
  });

  test("keeps tracking drifts", () => {
    const driver = createSnoozedDriver();

    driver.feedPitch(15, 10);
    driver.feedPitch(0, 2);

    expect(driver.getTracking().closedDrifts).toHaveLength(1);
  });

  test("can be cancelled", () => {
    const driver = createSnoozedDriver();

    driver.dispatchEvent({ type: "cancelSnooze" });
    driver.feedPitch(15, 5);

    expect(driver.listEffectTimes("nudge")).toEqual([3.8]);
  });
});
