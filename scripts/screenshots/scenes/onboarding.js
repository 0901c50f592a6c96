export async function captureOnboarding({ captureScreen, pressControl }) {
  for (const panelName of ["1-welcome", "2-privacy", "3-wellness", "4-mode"]) {
    await captureScreen(`onboarding-${panelName}`);
    await pressControl("common.continue");
  }
  await captureScreen("onboarding-5-nudge");
  await pressControl("onboarding.finish");
  await pressControl("common.back");
  await captureScreen("today-uncalibrated");
}
