import { advanceClock, installFakeClock } from "../../tests/support/fakeClock";
import { getNoticeKey, launchServices } from "../../tests/support/launchServices";

installFakeClock();

let app;
let billing;
let entitlement;

async function purchaseAnnual() {
  const resultPromise = entitlement.purchaseProduct("annual");
  await advanceClock(1);
  return resultPromise;
}

async function restorePurchases() {
  entitlement.restorePurchases();
  await advanceClock(1);
}

beforeEach(async () => {
  app = await launchServices();
  billing = app.adapters.billing;
  entitlement = app.services.entitlement;
});

test("buys once when asked twice at the same moment", async () => {
  jest.spyOn(billing, "purchase");

  entitlement.purchaseProduct("annual");
  await purchaseAnnual();

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each(["cancelled", "refused", "unreachable", "failed", "pending"])(
  "grants nothing for a purchase that is %s",
  async (errorCode) => {
    billing.setPurchaseErrorCode(errorCode);

    expect(await purchaseAnnual()).toBe(false);
    expect(entitlement.store.getState().isPaid).toBe(false);
  },
);

test("clears the notice of a refusal when the next attempt succeeds", async () => {
  billing.setPurchaseErrorCode("refused");
  await purchaseAnnual();

  billing.setPurchaseErrorCode(null);

  expect(await purchaseAnnual()).toBe(true);
  expect(getNoticeKey(app)).toBeUndefined();
});

test("announces the approval of a pending purchase", async () => {
  billing.setPurchaseErrorCode("pending");
  await purchaseAnnual();

  billing.approvePurchase();

  expect(entitlement.store.getState()).toMatchObject({ isPaid: true, pendingProductId: null });
  expect(getNoticeKey(app)).toBe("billing.notices.approved");
});

test("keeps access when a restore fails", async () => {
  billing.grantProduct("annual");
  billing.setOffline(true);

  await restorePurchases();

  expect(getNoticeKey(app)).toBe("billing.notices.restoreFailed");
  expect(entitlement.store.getState().isPaid).toBe(true);
});

test("revokes access when a restore finds no purchase", async () => {
  billing.grantProduct("annual");
  billing.setOwnedProduct(null);

  await restorePurchases();

  expect(entitlement.store.getState().isPaid).toBe(false);
});

test("reports a subscription page that cannot be opened", async () => {
  jest.spyOn(app.adapters.system, "openUrl").mockRejectedValue(new Error("No handler for the URL"));

  await entitlement.openSubscriptionSettings();

  expect(getNoticeKey(app)).toBe("billing.notices.manageFailed");
});
