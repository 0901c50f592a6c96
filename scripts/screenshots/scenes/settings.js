export async function captureSettings({ calibrateMode, captureScreen, page, pressControl }) {
  await calibrateMode();
  await pressControl("tabs.settings", "tab");
  await captureScreen("settings");

  for (const name of ["nudgeStyle", "volume", "threshold", "nudgeDelay"]) {
    await pressControl(`settings.${name}`);
    await captureScreen(`settings-${name}`);
    await pressControl("common.close");
  }

  await page.locator("#root").getByRole("button").last().scrollIntoViewIfNeeded();
  await captureScreen("settings-end");
}
