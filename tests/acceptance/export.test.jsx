import { screen } from "expo-router/testing-library";

import { loadSampleHistory } from "../../dev/sampleHistory";
import { advanceTime, pressControl, renderCalibratedApp } from "../support/renderApp";

/** Opens Export from Settings as a subscriber, and returns the fake `fileSharing`. */
async function openExport({ dayCount = 28 } = {}) {
  const { adapters } = await renderCalibratedApp({
    initialUrl: "/settings",
    isPaid: true,
    prepare: (app) => loadSampleHistory(app, dayCount),
  });
  await pressControl(/^Export/);
  return adapters.fileSharing;
}

async function shareFile(buttonName) {
  await pressControl(buttonName);
  await advanceTime(1);
}

test("shares a CSV of sessions and pain entries", async () => {
  const { sharedFiles } = await openExport();

  await pressControl(/^CSV/, "radio");
  await shareFile("Share CSV");

  expect(sharedFiles).toMatchObject([{ fileName: "aplomb-2027-01-08.csv" }]);
  expect(sharedFiles[0].content).toMatch(/^session,2027-01-08,/m);
  expect(sharedFiles[0].content).toMatch(/^pain,2027-01-04,/m);
});

test("shares a PDF of the chosen range with its chart", async () => {
  const { sharedFiles } = await openExport();

  await pressControl("Year", "radio");
  await shareFile("Share PDF");

  expect(sharedFiles).toMatchObject([{ fileName: "aplomb-2026-01-09_2027-01-08.pdf" }]);
  expect(sharedFiles[0].content).toContain("data:image/png;base64,iVBORw0KGgo");
});

test("shows progress and disables the button while the file is made", async () => {
  const fileSharing = await openExport();
  jest.spyOn(fileSharing, "printPdf").mockReturnValue(new Promise(() => {}));

  await shareFile("Share PDF");

  expect(screen.getByRole("progressbar", { name: "Preparing your file" })).toHaveAccessibilityValue(
    { now: 80 },
  );
  expect(screen.getByRole("button", { name: "Preparing your file" })).toBeDisabled();
});

test("opens no share sheet after the user has left", async () => {
  const fileSharing = await openExport();
  jest
    .spyOn(fileSharing, "printPdf")
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000)));
  await shareFile("Share PDF");

  await pressControl("Back");
  await advanceTime(5);

  expect(fileSharing.sharedFiles).toEqual([]);
});

test("says when there is nothing to export", async () => {
  await openExport({ dayCount: 0 });

  await shareFile("Share PDF");

  expect(screen.getByRole("alert", { name: /no check-ins or pain entries/ })).toBeOnTheScreen();
});

test("names the remedy for a failed write", async () => {
  const fileSharing = await openExport();
  fileSharing.setFailingOperation("write");

  await shareFile("Share PDF");

  expect(screen.getByRole("alert", { name: /free storage/ })).toBeOnTheScreen();
});

test("succeeds on the attempt after a failure", async () => {
  const fileSharing = await openExport();
  fileSharing.setFailingOperation("write");
  await shareFile("Share PDF");

  fileSharing.setFailingOperation(null);
  await shareFile("Share PDF");

  expect(screen.queryByRole("alert")).toBeNull();
  expect(fileSharing.sharedFiles).toHaveLength(1);
});

test("a deep link offers a free user only the Paywall", async () => {
  await renderCalibratedApp({ initialUrl: "/export" });
  expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();

  await pressControl("See plans");

  expect(screen).toHavePathname("/paywall");
});
