export async function captureExport(driver) {
  const { calibrateMode, captureScreen, navigateTo, page, pressControl, runInApp } = driver;
  await calibrateMode();
  await navigateTo("/export");
  await captureScreen("export-locked");

  await runInApp(({ adapters }) => adapters.billing.grantProduct("annual"));
  await captureScreen("export-pdf");

  await pressControl("export.formats.pdf.action");
  await page.locator("#root").getByRole("alert").waitFor();
  await captureScreen("export-nothing");

  await pressControl("export.formats.csv.name", "radio");
  await captureScreen("export-csv");

  await runInApp(({ adapters, loadSampleHistory }) => {
    adapters.fileSharing.setFailingOperation("write");
    return loadSampleHistory(28);
  });
  await pressControl("export.formats.csv.action");
  await page.locator("#root").getByRole("alert").waitFor();
  await captureScreen("export-failed");

  await runInApp(({ adapters }) => {
    adapters.fileSharing.writeText = () => new Promise(() => {});
  });
  await pressControl("export.formats.csv.action");
  await captureScreen("export-progress");
}
