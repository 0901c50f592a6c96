import { createPlayStoreClient } from "./playStoreClient";
import {
  createPlayBillingMock,
  createPlayPurchase,
} from "../../../tests/support/billingModuleMocks";
import { createNativeError } from "../../../tests/support/createNativeModuleMock";

const PENDING_PURCHASE = createPlayPurchase("lifetime", {
  purchaseState: 2,
  isAcknowledged: false,
});

let nativeModule;
let client;

beforeEach(() => {
  nativeModule = createPlayBillingMock();
  client = createPlayStoreClient(nativeModule);
});

test("reports no trial when Play lists only the base plan", async () => {
  nativeModule.removeTrialOffer();

  expect(await client.listProducts()).toContainEqual({
    productId: "annual",
    price: "34,99 €",
    trialPeriod: null,
  });
});

test("omits a pending purchase", async () => {
  nativeModule.purchases = [PENDING_PURCHASE];

  expect(await client.listPurchases()).toEqual([]);
});

describe("acknowledgement", () => {
  test("covers a new purchase", async () => {
    await client.purchaseProduct("annual");

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["new-token"]]);
  });

  test("covers only the listed purchases that are paid and unacknowledged", async () => {
    nativeModule.purchases = [
      createPlayPurchase("annual", { isAcknowledged: false }),
      createPlayPurchase("weekly"),
      PENDING_PURCHASE,
    ];

    await client.listPurchases();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["annual-token"]]);
  });

  test("does not withhold a purchase when it fails", async () => {
    nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError("ERR_BILLING_12"));

    expect(await client.purchaseProduct("annual")).toMatchObject([{ productId: "annual" }]);
  });
});

describe("the billing flow", () => {
  test("uses the trial offer where there is one", async () => {
    await client.purchaseProduct("annual");

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith({
      productId: "app.aplomb.posture.annual",
      offerToken: "annual-trial",
    });
  });

  test("replaces the old subscription with the base offer in a plan change", async () => {
    nativeModule.setOwnedProducts(["weekly"]);

    await client.purchaseProduct("annual");

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith({
      productId: "app.aplomb.posture.annual",
      offerToken: "annual-base",
      oldProductId: "app.aplomb.posture.weekly",
      oldPurchaseToken: "weekly-token",
    });
  });

  test("replaces no subscription with lifetime", async () => {
    nativeModule.setOwnedProducts(["weekly"]);

    await client.purchaseProduct("lifetime");

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith({
      productId: "app.aplomb.posture.lifetime",
      offerToken: "lifetime-base",
    });
  });

  test("names a product that Play does not sell", async () => {
    nativeModule.products = [];

    await expect(client.purchaseProduct("weekly")).rejects.toThrow("app.aplomb.posture.weekly");
  });

  test("rejects a purchase that awaits payment as pending", async () => {
    nativeModule.flowUpdate = { errorCode: null, purchases: [PENDING_PURCHASE] };

    await expect(client.purchaseProduct("lifetime")).rejects.toMatchObject({ code: "pending" });
  });

  test("resolves without a new purchase for a product that is already owned", async () => {
    nativeModule.flowUpdate = { errorCode: "ERR_BILLING_7", purchases: [] };

    expect(await client.purchaseProduct("lifetime")).toEqual([]);
  });

  test.each([
    ["ERR_BILLING_1", "cancelled"],
    ["ERR_BILLING_3", "refused"],
    ["ERR_BILLING_-1", "unreachable"],
    ["ERR_BILLING_2", "unreachable"],
    ["ERR_BILLING_12", "unreachable"],
    ["ERR_BILLING_6", "failed"],
  ])("rejects %s as %s", async (errorCode, code) => {
    nativeModule.flowUpdate = { errorCode, purchases: [] };

    await expect(client.purchaseProduct("annual")).rejects.toMatchObject({ code });
  });

  test("rejects when the purchase sheet cannot open", async () => {
    nativeModule.launchBillingFlow.mockRejectedValue(createNativeError("ERR_MISSING_ACTIVITY"));

    await expect(client.purchaseProduct("annual")).rejects.toMatchObject({ code: "failed" });
  });
});
