import { isSubscription } from "@/domain/entitlement";

import { createBillingError, createNativeCaller } from "./billingError";
import { findProductId, STORE_PRODUCT_IDS } from "./storeProducts";

// Purchase.PurchaseState
const PURCHASED = 1;
const PENDING = 2;

// Each native error code ends in its BillingClient.BillingResponseCode.
const ITEM_ALREADY_OWNED = "ERR_BILLING_7";
const ERROR_CODES = {
  "ERR_BILLING_-1": "unreachable", // SERVICE_DISCONNECTED
  ERR_BILLING_1: "cancelled", // USER_CANCELED
  ERR_BILLING_2: "unreachable", // SERVICE_UNAVAILABLE
  ERR_BILLING_3: "refused", // BILLING_UNAVAILABLE, which includes a declined payment
  ERR_BILLING_12: "unreachable", // NETWORK_ERROR
};

/** Interprets the Play Billing values that `nativeModule` forwards. */
export function createPlayStoreClient(nativeModule) {
  const callNative = createNativeCaller(nativeModule, ERROR_CODES);

  // One query takes products of one type.
  async function queryProducts() {
    const { annual, weekly, lifetime } = STORE_PRODUCT_IDS;
    const results = await Promise.all([
      callNative("queryProducts", "subs", [annual, weekly]),
      callNative("queryProducts", "inapp", [lifetime]),
    ]);
    return results.flat();
  }

  /** Returns those of `purchases` that are paid for, and acknowledges any that still need it. */
  function acceptPurchases(purchases) {
    const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === PURCHASED);
    for (const { isAcknowledged, purchaseToken } of paidPurchases) {
      // Play refunds a purchase that stays unacknowledged for 3 days. Every listing retries.
      if (!isAcknowledged) callNative("acknowledgePurchase", purchaseToken).catch(() => {});
    }
    return paidPurchases.map(({ productIds, purchaseToken }) => ({
      productId: findProductId(productIds[0]),
      expiresAt: null,
      purchaseToken,
    }));
  }

  async function listPurchases() {
    const queries = ["subs", "inapp"].map((type) => callNative("queryPurchases", type));
    return acceptPurchases((await Promise.all(queries)).flat());
  }

  async function createFlowOptions(productId) {
    const storeProductId = STORE_PRODUCT_IDS[productId];
    // Play can reject stale product details, so they are queried again.
    const [products, purchases] = await Promise.all([queryProducts(), listPurchases()]);
    const product = products.find(({ id }) => id === storeProductId);
    if (!product) throw createBillingError("failed", `Play has no product "${storeProductId}"`);

    const oldPurchase =
      isSubscription(productId) &&
      purchases.find((owned) => isSubscription(owned.productId) && owned.productId !== productId);
    if (!oldPurchase) {
      const { offerToken } = findTrialOffer(product) ?? findBaseOffer(product);
      return { productId: storeProductId, offerToken };
    }
    // Without the old purchase, Play would bill both subscriptions.
    return {
      productId: storeProductId,
      offerToken: findBaseOffer(product).offerToken,
      oldProductId: STORE_PRODUCT_IDS[oldPurchase.productId],
      oldPurchaseToken: oldPurchase.purchaseToken,
    };
  }

  /** Shows Play's purchase sheet and resolves to the update that closes it. */
  async function runBillingFlow(options) {
    let subscription;
    const updatePromise = new Promise((resolve) => {
      subscription = nativeModule.addListener("onBillingUpdate", resolve);
    });
    try {
      await callNative("launchBillingFlow", options);
      return await updatePromise;
    } finally {
      subscription.remove();
    }
  }

  async function purchaseProduct(productId) {
    const { errorCode, purchases } = await runBillingFlow(await createFlowOptions(productId));
    if (errorCode && errorCode !== ITEM_ALREADY_OWNED) {
      throw createBillingError(ERROR_CODES[errorCode] ?? "failed", `Play returned ${errorCode}`);
    }
    if (purchases.some(({ purchaseState }) => purchaseState === PENDING)) {
      throw createBillingError("pending", "The purchase is pending");
    }
    return acceptPurchases(purchases);
  }

  return {
    storeId: "playStore",
    subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
    listProducts: async () => (await queryProducts()).map(decodeProduct),
    purchaseProduct,
    listPurchases,
    onPurchasesChanged: (listener) => nativeModule.addListener("onBillingUpdate", listener),
  };
}

// Play lists only the offers for which the account is eligible.
function findTrialOffer({ offers }) {
  return offers.find(({ phases }) => phases.length > 1 && phases[0].priceAmountMicros === 0);
}

function findBaseOffer({ offers }) {
  return offers.find(({ phases }) => phases.length === 1);
}

function decodeProduct(product) {
  return {
    productId: findProductId(product.id),
    price: findBaseOffer(product).phases[0].formattedPrice,
    trialPeriod: findTrialOffer(product)?.phases[0].billingPeriod ?? null,
  };
}
