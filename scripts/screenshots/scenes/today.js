export async function captureSubscriberToday(driver) {
  const { advanceTime, calibrateMode, captureScreen, page, pressControl, runInApp } = driver;
  await calibrateMode();
  await page.clock.fastForward("03:00:00");
  await runInApp(({ adapters, loadSampleHistory }) => {
    adapters.billing.grantProduct("annual");
    return loadSampleHistory(28);
  });
  await captureScreen("today-paid");

  await pressControl("today.start");
  await advanceTime(20);
  await runInApp(({ router }) => router.back());
  await captureScreen("today-session-running");
}
