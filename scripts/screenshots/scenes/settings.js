export async function captureSettings({ calibrateMode, captureScreen, pressControl }) {
  await calibrateMode();
  await pressControl("tabs.settings", "tab");
  await captureScreen("settings");

  for (const name of ["nudgeStyle", "volume", "threshold", "nudgeDelay"]) {
    await pressControl(`settings.${name}`);
    await captureScreen(`settings-${name}`);
    await pressControl("common.close");
  }
}
