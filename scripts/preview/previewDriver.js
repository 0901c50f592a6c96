/**
 * Opens the browser preview in the Playwright `page` on a controllable clock. The driver finds
 * controls by their translation key, so one script works in every language.
 */
export async function openPreview(page, url) {
  await page.clock.install({ time: new Date(2027, 0, 8, 9, 41) });
  await page.goto(url);
  await page.locator("#root [role=heading]").first().waitFor();

  /** Runs `callback({ adapters, services, router, … }, argument)` in the page. */
  async function runInApp(callback, argument) {
    const app = await page.evaluateHandle(() => globalThis.aplomb);
    return app.evaluate(callback, argument);
  }

  const advanceTime = (durationSec) => page.clock.runFor(durationSec * 1000);

  const translateKey = (key, values) =>
    runInApp(({ services }, args) => services.locale.i18n.t(...args), [key, values]);

  /** Presses the topmost control whose name starts with the translation of `key`. */
  async function pressControl(key, role = "button") {
    // Playwright would scroll the screen while it waits out the double-tap guard.
    await advanceTime(0.4);
    const escapedText = (await translateKey(key)).replace(/[.*+?^${}()|[\]\\/]/g, "\\$&");
    await page
      .locator("body > div")
      .getByRole(role, { name: new RegExp(`^${escapedText}`) })
      .last()
      .click();
  }

  async function navigateTo(path) {
    await runInApp(({ router }, href) => router.navigate(href), path);
    await advanceTime(0.3);
  }

  /** Skips onboarding, calibrates `mode` with an upright head and ends on Today. */
  async function calibrateMode(mode = "earbud") {
    await runInApp(({ adapters, autoSlump, services }, defaultMode) => {
      autoSlump.setEnabled(false);
      adapters.depthPose.setStatus("available");
      services.settings.update({ onboardingDone: true });
      services.calibrationFlow.open(defaultMode);
      services.calibrationFlow.startCapture();
    }, mode);
    await advanceTime(9);
    await runInApp(({ services }) => {
      services.calibrationFlow.save();
      services.calibrationFlow.close();
    });
  }

  async function holdPitch(pitchDeg, durationSec) {
    await runInApp(({ adapters }, value) => adapters.headMotion.setPitch(value), pitchDeg);
    await advanceTime(durationSec);
  }

  return {
    page,
    runInApp,
    advanceTime,
    translateKey,
    pressControl,
    navigateTo,
    calibrateMode,
    holdPitch,
  };
}
