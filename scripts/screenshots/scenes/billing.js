/** Returns a function that calls a method of the fake store. */
function createStoreCaller({ runInApp }) {
  return (...call) =>
    runInApp(({ adapters }, [name, value]) => adapters.billing[name](value), call);
}

export async function capturePaywall(driver) {
  const { advanceTime, calibrateMode, captureScreen, navigateTo, pressControl } = driver;
  const callStore = createStoreCaller(driver);
  await calibrateMode();

  await callStore("setSlow", true);
  await callStore("setOffline", true);
  await navigateTo("/paywall?feature=checkIns");
  await captureScreen("paywall-loading");
  await advanceTime(30);
  await captureScreen("paywall-unreachable");

  await callStore("setSlow", false);
  await callStore("setOffline", false);
  await pressControl("common.tryAgain");
  await advanceTime(1);
  await captureScreen("paywall");

  await pressControl("billing.paywall.restore");
  await advanceTime(1);
  await captureScreen("paywall-nothing-to-restore");

  for (const errorCode of ["cancelled", "refused", "pending"]) {
    await callStore("setPurchaseErrorCode", errorCode);
    await pressControl("billing.paywall.startTrial");
    await advanceTime(1);
    await captureScreen(`paywall-${errorCode}`);
  }

  await callStore("approvePurchase");
  await advanceTime(8);
  await captureScreen("paywall-success");
}

export async function capturePlans(driver) {
  const { advanceTime, calibrateMode, captureScreen, page, pressControl, translateKey } = driver;
  const callStore = createStoreCaller(driver);

  async function captureSection(name) {
    const row = page.getByText(await translateKey("billing.settings.restore"), { exact: true });
    await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await captureScreen(`settings-plan-${name}`);
  }

  await calibrateMode();
  await pressControl("tabs.settings", "tab");
  await captureSection("free");

  await callStore("setTrialIneligible", true);
  await pressControl("billing.settings.free");
  await advanceTime(1);
  await captureScreen("paywall-no-trial");
  await pressControl("billing.paywall.terms", "link");
  await captureScreen("terms");
  await pressControl("common.close");
  await callStore("setSlow", true);
  await pressControl("billing.products.annual.purchase");
  await captureScreen("paywall-purchasing");
  await advanceTime(30);
  await callStore("setSlow", false);
  await pressControl("common.continue");
  await captureSection("annual");

  await pressControl("billing.products.annual.plan");
  await advanceTime(1);
  await captureScreen("paywall-change-plan");
  await pressControl("billing.products.weekly.purchase");
  await advanceTime(1);
  await captureScreen("paywall-plan-changed");
  await pressControl("common.continue");

  await callStore("setOffline", true);
  await page.clock.fastForward(8 * 86_400_000);
  await captureSection("unconfirmed");
  await callStore("setOffline", false);
  await advanceTime(60);

  await pressControl("billing.products.weekly.plan");
  await pressControl("billing.products.lifetime.name", "radio");
  await pressControl("billing.products.lifetime.purchase");
  await advanceTime(1);
  await captureScreen("paywall-upgraded");
  await pressControl("common.continue");
  await captureSection("lifetime");
}
