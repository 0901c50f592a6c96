import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createBilling } from "./billing";
import {
  createPlayBillingMock,
  createStoreKitMock,
} from "../../../tests/support/billingModuleMocks";
import { advanceClock } from "../../../tests/support/fakeClock";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

let nativeModule;
let billing;
let listener;

function failListings() {
  const name = Platform.select({ ios: "getCurrentEntitlements", android: "queryPurchases" });
  nativeModule[name].mockRejectedValue(new Error("The listing failed"));
}

async function emitUpdate() {
  nativeModule.emit("onBillingUpdate", { errorCode: null, purchases: [] });
  await advanceClock(0);
}

beforeEach(() => {
  nativeModule = Platform.select({ ios: createStoreKitMock, android: createPlayBillingMock })();
  requireNativeModule.mockReturnValue(nativeModule);
  billing = createBilling();
  listener = jest.fn();
  billing.on("entitlementChanged", listener);
});

describe("getProducts", () => {
  test("returns the store's prices and trial in display order", async () => {
    expect(await billing.getProducts()).toEqual([
      { productId: "annual", price: "34,99 €", trialEligible: true, trialDays: 7 },
      { productId: "weekly", price: "3,49 €", trialEligible: false, trialDays: null },
      { productId: "lifetime", price: "69,99 €", trialEligible: false, trialDays: null },
    ]);
  });

  test("offers a subscriber no trial", async () => {
    nativeModule.setOwnedProducts(["weekly"]);

    const [annual] = await billing.getProducts();

    expect(annual.trialEligible).toBe(false);
  });

  test("rejects when the store returns no product", async () => {
    nativeModule.products = [];

    await expect(billing.getProducts()).rejects.toMatchObject({ code: "unreachable" });
  });
});

describe("purchase", () => {
  test.each(["weekly", "annual", "lifetime"])(
    "grants %s before the store lists it",
    async (productId) => {
      expect(await billing.purchase(productId)).toEqual({
        active: true,
        productId,
        expiresAt: null,
      });
    },
  );

  test("prefers lifetime to a subscription that is still running", async () => {
    nativeModule.setOwnedProducts(["annual"]);

    expect(await billing.purchase("lifetime")).toMatchObject({ productId: "lifetime" });
  });
});

describe.each(["getEntitlement", "restore"])("%s", (methodName) => {
  test("returns the product that the account owns", async () => {
    nativeModule.setOwnedProducts(["annual"]);

    expect(await billing[methodName]()).toMatchObject({ active: true, productId: "annual" });
  });

  test("is inactive for an account without a purchase", async () => {
    expect(await billing[methodName]()).toEqual({
      active: false,
      productId: null,
      expiresAt: null,
    });
  });

  test("ignores an unknown product", async () => {
    nativeModule.setOwnedProducts(["monthly"]);

    expect(await billing[methodName]()).toMatchObject({ active: false });
  });

  test("rejects when the listing fails", async () => {
    failListings();

    await expect(billing[methodName]()).rejects.toMatchObject({ code: "failed" });
  });
});

describe("entitlementChanged", () => {
  test("reports a purchase that completes outside the paywall", async () => {
    nativeModule.setOwnedProducts(["lifetime"]);

    await emitUpdate();

    expect(listener.mock.calls).toEqual([
      [{ active: true, productId: "lifetime", expiresAt: null }],
    ]);
  });

  test("reports that no purchase remains", async () => {
    await emitUpdate();

    expect(listener.mock.calls).toEqual([[{ active: false, productId: null, expiresAt: null }]]);
  });

  test("is not emitted when the listing fails", async () => {
    failListings();

    await emitUpdate();

    expect(listener).not.toHaveBeenCalled();
  });
});
