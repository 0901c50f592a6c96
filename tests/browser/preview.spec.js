import { expect, test } from "@playwright/test";

import { openPreview } from "../../scripts/preview/previewDriver";

let consoleErrors;

test.beforeEach(({ page }) => {
  consoleErrors = [];
  page.on("pageerror", (error) => consoleErrors.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error") consoleErrors.push(message.text());
  });
});

test.afterEach(() => {
  expect(consoleErrors).toEqual([]);
});

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function openCalibratedApp(page) {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const driver = await openPreview(page, "/");
  await driver.calibrateMode();
  return driver;
}

async function openRunningSession(page) {
  const driver = await openCalibratedApp(page);
  await pressButton(page, "Start check-in");
  await driver.advanceTime(30);
}

test("a fresh install reaches a Summary with a drift, in real time and with no set-up", async ({
  page,
}) => {
  await page.goto("/");
  for (let index = 0; index < 4; index += 1) await pressButton(page, "Continue");
  await pressButton(page, "Set my position");
  await pressButton(page, "I’m ready");
  await pressButton(page, "Save my position");
  await pressButton(page, "Start check-in");

  await expect(page.getByRole("heading", { name: "Drifting" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Tall", exact: true })).toBeVisible();
  await pressButton(page, "Stop");

  await expect(page.getByRole("heading", { name: "Check-in complete" })).toBeVisible();
  await expect(page.getByLabel("Drifts, 1")).toBeVisible();
});

test("a session that a reload interrupts is saved at the next launch", async ({ page }) => {
  await openRunningSession(page);

  await page.reload();

  await expect(page.getByText("1 check-in", { exact: true })).toBeVisible();
});

test("the back button leaves the session running", async ({ page }) => {
  await openRunningSession(page);

  await page.goBack();

  await expect(page.getByRole("button", { name: "Return to check-in" })).toBeVisible();
});

test("a double click on Cancel does not press the Stop that replaces it", async ({ page }) => {
  await openRunningSession(page);
  await pressButton(page, "Recalibrate");
  // A paused clock keeps a slow machine from outlasting the guard between the two clicks.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));

  await page.getByRole("button", { name: "Cancel" }).dblclick({ delay: 20 });

  await expect(page.getByRole("button", { name: "Snooze" })).toBeVisible();
});

test("a swipe turns the onboarding panel", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading").hover();

  await page.mouse.down();
  await page.mouse.move(20, 500, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "It all stays on your phone" })).toBeVisible();
});

for (const [locale, expectedValue] of [
  ["en-GB", "5"],
  ["ar", "25"],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`dragging the threshold to the left gives ${expectedValue}°`, async ({ page }) => {
      const { pressControl } = await openCalibratedApp(page);
      await pressControl("tabs.settings", "tab");
      await pressControl("settings.threshold");
      await page.getByRole("slider").hover();

      await page.mouse.down();
      await page.mouse.move(0, 760, { steps: 4 });
      await page.mouse.up();

      await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", expectedValue);
    });
  });
}

test("the control panel is hidden at phone size", async ({ page }) => {
  await openPreview(page, "/");

  await expect(page.getByText("Simulator controls")).toBeHidden();
});

test("in a wide window the control panel operates the fakes", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openRunningSession(page);

  await pressButton(page, "Answer a call");

  await expect(page.getByRole("heading", { name: "Check-in ended early" })).toBeVisible();
});
