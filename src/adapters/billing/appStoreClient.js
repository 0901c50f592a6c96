import { createBillingError, createNativeCaller } from "./billingError";
import { findProductId, STORE_PRODUCT_IDS } from "./storeProducts";

const ERROR_CODES = {
  ERR_USER_CANCELLED: "cancelled",
  ERR_NETWORK: "unreachable",
  ERR_PURCHASE_NOT_ALLOWED: "refused",
};

/** Interprets the StoreKit 2 values that `nativeModule` forwards. */
export function createAppStoreClient(nativeModule) {
  const callNative = createNativeCaller(nativeModule, ERROR_CODES);

  async function listProducts() {
    const products = await callNative("getProducts", Object.values(STORE_PRODUCT_IDS));
    return products.map(decodeProduct);
  }

  async function purchaseProduct(productId) {
    const { status, transaction } = await callNative("purchase", STORE_PRODUCT_IDS[productId]);
    if (status === "pending") throw createBillingError("pending", "The purchase is pending");
    if (status === "userCancelled") throw createBillingError("cancelled", "The user cancelled");
    return decodeTransactions([transaction]);
  }

  return {
    storeId: "appStore",
    subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
    listProducts,
    purchaseProduct,
    listPurchases: async () => decodeTransactions(await callNative("getCurrentEntitlements")),
    /** Prompts for sign-in, so only Restore may call it. */
    syncPurchases: () => callNative("sync"),
    onPurchasesChanged: (listener) => nativeModule.addListener("onBillingUpdate", listener),
  };
}

function decodeProduct({ id, displayPrice, introductoryOffer: offer }) {
  const hasTrial = offer?.isEligible && offer.isFreeTrial;
  return {
    productId: findProductId(id),
    price: displayPrice,
    trialPeriod: hasTrial ? offer.period : null,
  };
}

// A past `expirationDateMs` is no reason to exclude a transaction: it marks a grace period.
function decodeTransactions(transactions) {
  return transactions
    .filter(({ isVerified, isRevoked }) => isVerified && !isRevoked)
    .map(({ productId, expirationDateMs }) => ({
      productId: findProductId(productId),
      expiresAt: expirationDateMs ? new Date(expirationDateMs).toISOString() : null,
    }));
}
