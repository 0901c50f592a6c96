export async function captureStorageFaults(driver) {
  const { advanceTime, calibrateMode, captureScreen, pressControl, runInApp } = driver;
  await calibrateMode();
  await pressControl("today.start");
  await advanceTime(40);
  await runInApp(({ adapters }) => adapters.storage.setUnreadable(true));
  await pressControl("session.actions.stop");
  await captureScreen("storage-save-failed");

  await runInApp(({ adapters }) => {
    adapters.storage.setUnreadable(false);
    adapters.storage.setFull(true);
  });
  await pressControl("common.tryAgain");
  await captureScreen("storage-full");

  await runInApp(({ adapters, services }) => {
    adapters.storage.setUnreadable(true);
    return services.startup.loadServices();
  });
  await captureScreen("storage-unreadable");
}
