export async function captureHealthLogging(driver) {
  const { advanceTime, calibrateMode, captureScreen, page, pressControl, runInApp } = driver;
  const pressSwitch = () => pressControl("health.title", "switch");

  /** Calls the setter `name` of the fake health store, then returns to the app. */
  function changeHealthStore(name, value) {
    return runInApp(
      ({ adapters, services }, change) => {
        services.notices.dismiss();
        adapters.health[change.name](change.value);
        adapters.appState.enterForeground();
      },
      { name, value },
    );
  }

  async function captureRow(state) {
    await page
      .locator("#root")
      .getByText(await driver.translateKey("health.title"), { exact: true })
      .evaluate((title) => title.parentElement.parentElement.scrollIntoView({ block: "nearest" }));
    await captureScreen(`health-${state}`);
  }

  await calibrateMode();
  await pressControl("tabs.settings", "tab");
  await captureRow("off");

  await changeHealthStore("setFailing", true);
  await pressSwitch();
  await captureRow("request-failed");

  await changeHealthStore("setFailing", false);
  await pressSwitch();
  await captureRow("on");

  await changeHealthStore("setFailing", true);
  await runInApp(({ services }) => services.session.start("earbud"));
  await advanceTime(65);
  await runInApp(({ services }) => services.session.stop());
  await captureRow("pending");

  await changeHealthStore("setFailing", false);
  await changeHealthStore("setDenied", true);
  await captureRow("revoked");

  await pressSwitch();
  await captureRow("denied");

  await changeHealthStore("setAvailability", "installRequired");
  await captureRow("install-required");

  await changeHealthStore("setAvailability", "unavailable");
  await captureRow("unavailable");
}
