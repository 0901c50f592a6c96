const ERROR_CODES = ["offline", "notSignedIn", "storageFull", "directoryUnavailable", "failed"];

async function openSyncSettings(driver) {
  const { advanceTime, calibrateMode, captureScreen, page, pressControl, runInApp } = driver;
  await calibrateMode();
  await pressControl("tabs.settings", "tab");

  async function captureSyncRows(name) {
    const syncSwitch = page.locator("#root").getByRole("switch").first();
    await syncSwitch.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureScreen(name);
  }

  async function setErrorCode(errorCode) {
    await runInApp(({ adapters, services }, code) => {
      adapters.cloudSync.setErrorCode(code);
      services.sync.syncNow();
    }, errorCode);
    await advanceTime(2);
  }

  return { captureSyncRows, setErrorCode };
}

export async function captureSync(driver) {
  const { advanceTime, captureScreen, pressControl, runInApp } = driver;
  const { captureSyncRows, setErrorCode } = await openSyncSettings(driver);
  await captureSyncRows("sync-off");
  await pressControl("sync.title", "switch");
  await captureScreen("sync-setup");
  await setErrorCode("notSignedIn");
  await pressControl("sync.iCloud.turnOn");
  await captureScreen("sync-setup-failed");
  await setErrorCode(null);
  await pressControl("sync.iCloud.turnOn");
  await advanceTime(2);
  await captureSyncRows("sync-upToDate");

  for (const state of [
    { status: "syncing" },
    { status: "uploading", progress: 0.42 },
    { status: "downloading", recordCount: 1280 },
    { status: "needsUpdate" },
  ]) {
    await runInApp(({ services }, nextState) => services.sync.store.setState(nextState), state);
    await captureSyncRows(`sync-${state.status}`);
  }
  for (const code of [...ERROR_CODES, "accountChanged"]) {
    await setErrorCode(code);
    await captureSyncRows(`sync-${code}`);
  }
}

export async function captureDirectorySync(driver) {
  const { advanceTime, captureScreen, pressControl, runInApp } = driver;
  await runInApp(({ adapters, services }) => {
    services.sync.provider = "directory";
    adapters.cloudSync.setLocalOnly(true);
  });
  const { captureSyncRows } = await openSyncSettings(driver);
  await pressControl("sync.title", "switch");
  await captureScreen("sync-setup-directory");
  await pressControl("sync.directory.turnOn");
  await advanceTime(2);
  await captureSyncRows("sync-localOnly");
}

export async function captureDeletion(driver) {
  const { captureScreen, pressControl, runInApp } = driver;
  const { captureSyncRows, setErrorCode } = await openSyncSettings(driver);
  await pressControl("deleteAll.action");
  await captureScreen("delete-all");
  await pressControl("common.close");
  await runInApp(({ services }) => services.sync.turnOn());
  await pressControl("sync.title", "switch");
  await captureSyncRows("sync-offWithCopy");
  await pressControl("sync.deleteCopy.action");
  await captureScreen("delete-cloud-copy");
  await pressControl("common.cancel");

  await pressControl("deleteAll.action");
  await captureScreen("delete-all-cloud");
  await setErrorCode("offline");
  await pressControl("deleteAll.cloud.delete", "radio");
  await pressControl("deleteAll.confirm");
  await captureScreen("delete-all-failed");
  await pressControl("deleteAll.cloud.keep", "radio");
  await pressControl("deleteAll.confirm");
  await captureScreen("delete-all-done");
}

export async function capturePrivacy({ captureScreen, navigateTo, page, runInApp, translateKey }) {
  async function scrollToText(key) {
    const text = page.locator("#root").getByText(await translateKey(key), { exact: true });
    await text.evaluate((element) => element.scrollIntoView());
  }

  await navigateTo("/privacy");
  await captureScreen("privacy");
  await runInApp(({ services }) =>
    Promise.all([services.sync.turnOn(), services.health.enableLogging()]),
  );
  await scrollToText("privacy.leaves.title");
  await captureScreen("privacy-sharing");
  await scrollToText("privacy.never.title");
  await captureScreen("privacy-end");
}
