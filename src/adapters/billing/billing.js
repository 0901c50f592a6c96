import { Mutex } from "async-mutex";
import { requireNativeModule } from "expo";
import { createNanoEvents } from "nanoevents";
import { Platform } from "react-native";

import { deriveEntitlement } from "@/domain/entitlement";

import { createAppStoreClient } from "./appStoreClient";
import { createBillingError } from "./billingError";
import { createPlayStoreClient } from "./playStoreClient";
import { countPeriodDays, STORE_PRODUCT_IDS } from "./storeProducts";

/** Creates the `Billing` adapter that docs/billing.md describes, on this platform's store. */
export function createBilling() {
  const createClient = Platform.select({
    ios: createAppStoreClient,
    android: createPlayStoreClient,
  });
  const client = createClient(requireNativeModule("Billing"));
  const emitter = createNanoEvents();
  // Listings resolve in the order in which they started, so an older result never wins.
  const listingMutex = new Mutex();

  const listPurchases = () => listingMutex.runExclusive(client.listPurchases);
  const getEntitlement = async () => deriveEntitlement(await listPurchases());

  async function getProducts() {
    const [products, { active }] = await Promise.all([client.listProducts(), getEntitlement()]);
    if (products.length === 0) throw createBillingError("unreachable", "The store has no products");

    return Object.keys(STORE_PRODUCT_IDS)
      .flatMap((id) => products.filter(({ productId }) => productId === id))
      .map(({ productId, price, trialPeriod }) => {
        // A plan change has no trial, even for a subscriber who has never used one.
        const trialEligible = trialPeriod !== null && !active;
        const trialDays = trialEligible ? countPeriodDays(trialPeriod) : null;
        return { productId, price, trialEligible, trialDays };
      });
  }

  async function purchase(productId) {
    const newPurchases = await client.purchaseProduct(productId);
    // The user has paid, so a listing that fails or lags must not hide the new purchase.
    const listedPurchases = await listPurchases().catch(() => []);
    const entitlement = deriveEntitlement([...newPurchases, ...listedPurchases]);
    if (entitlement.active) return entitlement;
    throw createBillingError("failed", `The store gave no valid purchase of "${productId}"`);
  }

  async function restore() {
    await client.syncPurchases?.();
    return getEntitlement();
  }

  client.onPurchasesChanged(async () => {
    // After a failure, the check at the next foreground reports the change.
    const entitlement = await getEntitlement().catch(() => null);
    if (entitlement) emitter.emit("entitlementChanged", entitlement);
  });

  return {
    storeId: client.storeId,
    subscriptionsUrl: client.subscriptionsUrl,
    on: (eventName, listener) => emitter.on(eventName, listener),
    getProducts,
    purchase,
    restore,
    getEntitlement,
  };
}
