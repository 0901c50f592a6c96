async function openCalibration({ runInApp, navigateTo }) {
  await runInApp(({ services }) => services.settings.update({ onboardingDone: true }));
  await navigateTo("/calibrate");
}

export async function captureEarbudCalibration(driver) {
  const { advanceTime, captureScreen, holdPitch, pressControl, runInApp } = driver;
  await openCalibration(driver);
  await captureScreen("calibration-ready");

  await runInApp(({ adapters }) => adapters.headMotion.oscillatePitch(10));
  await pressControl("calibration.setup.start");
  await captureScreen("calibration-lead-in");
  await advanceTime(9);
  await captureScreen("calibration-moved");

  await holdPitch(0, 0);
  await pressControl("common.tryAgain");
  await advanceTime(4.5);
  await captureScreen("calibration-capture");
  await advanceTime(4);
  await holdPitch(5, 1);
  await captureScreen("calibration-trial");
  await holdPitch(18, 5);
  await captureScreen("calibration-trial-drifting");
}

export async function captureEarbudIssues(driver) {
  const { advanceTime, captureScreen, pressControl, runInApp } = driver;
  await runInApp(({ adapters }) => adapters.headMotion.setConnected(false));
  await openCalibration(driver);
  await advanceTime(3);
  await captureScreen("calibration-noEarbuds");

  for (const status of ["motionDenied", "unsupported"]) {
    await runInApp(({ adapters }, value) => adapters.headMotion.setStatus(value), status);
    await pressControl("modes.earbud.name", "radio");
    await captureScreen(`calibration-${status}`);
  }
}

export async function captureDeskCalibration(driver) {
  const { captureScreen, pressControl, runInApp } = driver;
  await openCalibration(driver);

  for (const status of ["cameraPrompt", "cameraDenied", "noCamera", "available"]) {
    await runInApp(({ adapters }, value) => adapters.depthPose.setStatus(value), status);
    await pressControl("modes.camera.name", "radio");
    await captureScreen(`desk-${status}`);
  }
  for (const hint of ["noFace", "tooDark", "tooClose", "tooFar"]) {
    await runInApp(({ adapters }, value) => adapters.depthPose.setHint(value), hint);
    await pressControl("modes.camera.name", "radio");
    await captureScreen(`desk-${hint}`);
  }
  for (const errorCode of ["cameraBusy", "modelFailed"]) {
    await runInApp(({ adapters }, value) => adapters.depthPose.setStartError(value), errorCode);
    await pressControl("modes.camera.name", "radio");
    await captureScreen(`desk-${errorCode}`);
  }
}
