import { createAppStoreClient } from "./appStoreClient";
import { createStoreKitMock, createTransaction } from "../../../tests/support/billingModuleMocks";
import { createNativeError } from "../../../tests/support/createNativeModuleMock";

let nativeModule;
let client;

beforeEach(() => {
  nativeModule = createStoreKitMock();
  client = createAppStoreClient(nativeModule);
});

test.each([
  ["an ineligible account", { isEligible: false }],
  ["an introductory offer that costs money", { isFreeTrial: false }],
])("reports no trial for %s", async (_name, changes) => {
  Object.assign(nativeModule.introductoryOffer, changes);

  expect(await client.listProducts()).toContainEqual({
    productId: "annual",
    price: "34,99 €",
    trialPeriod: null,
  });
});

test.each([
  ["an unverified", { isVerified: false }],
  ["a refunded", { isRevoked: true }],
])("omits %s transaction", async (_name, overrides) => {
  nativeModule.transactions = [createTransaction("annual", overrides)];

  expect(await client.listPurchases()).toEqual([]);
});

test("keeps a subscription in its grace period", async () => {
  nativeModule.transactions = [
    createTransaction("annual", { expirationDateMs: Date.UTC(2027, 0, 5) }),
  ];

  expect(await client.listPurchases()).toEqual([
    { productId: "annual", expiresAt: "2027-01-05T00:00:00.000Z" },
  ]);
});

test("does not prompt for sign-in to list purchases", async () => {
  await client.listPurchases();

  expect(nativeModule.sync).not.toHaveBeenCalled();
});

test("reports a dismissed sign-in prompt as cancelled", async () => {
  nativeModule.sync.mockRejectedValue(createNativeError("ERR_USER_CANCELLED"));

  await expect(client.syncPurchases()).rejects.toMatchObject({ code: "cancelled" });
});

test("grants nothing for a purchase that fails verification", async () => {
  const transaction = createTransaction("annual", { isVerified: false });
  nativeModule.purchase.mockResolvedValue({ status: "success", transaction });

  expect(await client.purchaseProduct("annual")).toEqual([]);
});

test.each([
  ["pending", "pending"],
  ["userCancelled", "cancelled"],
])("rejects the purchase status %s as %s", async (status, code) => {
  nativeModule.purchase.mockResolvedValue({ status });

  await expect(client.purchaseProduct("annual")).rejects.toMatchObject({ code });
});

test.each([
  ["ERR_NETWORK", "unreachable"],
  ["ERR_PURCHASE_NOT_ALLOWED", "refused"],
  ["ERR_STORE_KIT", "failed"],
])("rejects the purchase error %s as %s", async (nativeCode, code) => {
  nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));

  await expect(client.purchaseProduct("annual")).rejects.toMatchObject({ code });
});
