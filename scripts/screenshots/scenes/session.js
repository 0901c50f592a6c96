export async function captureEarbudSession(driver) {
  const { advanceTime, calibrateMode, captureScreen, holdPitch, pressControl, runInApp } = driver;
  await calibrateMode();
  await captureScreen("today-ready");

  await holdPitch(14, 0);
  await pressControl("today.start");
  await captureScreen("session-neutral-check");
  await advanceTime(6);
  await captureScreen("session-mismatch");

  for (const tallSec of [70, 50]) {
    await holdPitch(2, tallSec);
    await holdPitch(19, 16);
  }
  await captureScreen("session-drifting");
  await holdPitch(2, 40);
  await captureScreen("session-tall");
  await pressControl("session.actions.snooze");
  await captureScreen("session-snoozed");
  await pressControl("session.actions.recalibrate");
  await advanceTime(4.5);
  await captureScreen("session-recalibrating");
  await advanceTime(5);

  await runInApp(({ adapters }) => adapters.headMotion.setConnected(false));
  await advanceTime(12);
  await captureScreen("session-paused");
  await runInApp(({ adapters }) => adapters.headMotion.setConnected(true));
  await advanceTime(130);
  await captureScreen("summary-limit");
  await pressControl("common.done");
  await captureScreen("today-used");
}

export async function captureDeskSession(driver) {
  const { advanceTime, calibrateMode, captureScreen, holdPitch, pressControl, runInApp } = driver;
  await calibrateMode("camera");
  await pressControl("today.start");
  await advanceTime(50);
  await runInApp(({ adapters }) => adapters.depthPose.setShouldersDropped(true));
  await holdPitch(19, 14);
  await holdPitch(0, 30);
  await captureScreen("session-desk");

  await runInApp(({ adapters }) => adapters.depthPose.setLeanM(-0.4));
  await advanceTime(12);
  await captureScreen("session-desk-moved-back");
  await runInApp(({ adapters }) => adapters.depthPose.setLeanM(0));
  await advanceTime(6);

  await runInApp(({ adapters }) => adapters.depthPose.setHint("noFace"));
  await advanceTime(12);
  await captureScreen("session-desk-paused");
  await advanceTime(50);
  await captureScreen("summary-sensor-lost");
}

export async function captureShortSessions(driver) {
  const { advanceTime, calibrateMode, captureScreen, pressControl, runInApp } = driver;
  await calibrateMode();
  await runInApp(({ adapters }) => adapters.headMotion.setConnected(false));
  await pressControl("today.start");
  await advanceTime(3);
  await captureScreen("session-no-earbuds");

  await runInApp(({ adapters }) => adapters.headMotion.setConnected(true));
  await advanceTime(5);
  await pressControl("session.actions.stop");
  await captureScreen("summary-short");
  await pressControl("common.done");

  await pressControl("today.start");
  await advanceTime(45);
  await runInApp(({ adapters }) => adapters.callState.answerCall());
  await captureScreen("summary-interrupted");
}
