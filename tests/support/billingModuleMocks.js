import { createNativeModuleMock } from "./createNativeModuleMock";

const getStoreProductId = (productId) => `app.aplomb.posture.${productId}`;

export function createTransaction(productId, overrides) {
  return {
    productId: getStoreProductId(productId),
    isVerified: true,
    isRevoked: false,
    ...overrides,
  };
}

export function createPlayPurchase(productId, overrides) {
  return {
    productIds: [getStoreProductId(productId)],
    purchaseToken: `${productId}-token`,
    purchaseState: 1,
    isAcknowledged: true,
    ...overrides,
  };
}

/** Mocks BillingModule.swift. `transactions` is what the account owns. */
export function createStoreKitMock() {
  const introductoryOffer = { isEligible: true, isFreeTrial: true, period: "P1W" };
  const nativeModule = createNativeModuleMock({
    products: [
      { id: getStoreProductId("lifetime"), displayPrice: "69,99 €" },
      { id: getStoreProductId("weekly"), displayPrice: "3,49 €" },
      { id: getStoreProductId("annual"), displayPrice: "34,99 €", introductoryOffer },
    ],
    introductoryOffer,
    transactions: [],
    setOwnedProducts(productIds) {
      nativeModule.transactions = productIds.map((productId) => createTransaction(productId));
    },
    getProducts: jest.fn(async (ids) => nativeModule.products.filter(({ id }) => ids.includes(id))),
    getCurrentEntitlements: jest.fn(async () => nativeModule.transactions),
    purchase: jest.fn(async (productId) => ({
      status: "success",
      transaction: { productId, isVerified: true, isRevoked: false },
    })),
    sync: jest.fn(async () => {}),
  });
  return nativeModule;
}

function createPlayProduct(productId, formattedPrice, billingPeriod) {
  const phases = [{ formattedPrice, priceAmountMicros: 1_000_000, billingPeriod }];
  return {
    id: getStoreProductId(productId),
    offers: [{ offerToken: `${productId}-base`, phases }],
  };
}

/** Mocks BillingModule.kt. `purchases` is what the account owns; `flowUpdate` ends a purchase. */
export function createPlayBillingMock() {
  const annual = createPlayProduct("annual", "34,99 €", "P1Y");
  const trialPhase = { formattedPrice: "Free", priceAmountMicros: 0, billingPeriod: "P7D" };
  annual.offers.unshift({
    offerToken: "annual-trial",
    phases: [trialPhase, ...annual.offers[0].phases],
  });
  const getProductType = (id) => (id.endsWith("lifetime") ? "inapp" : "subs");

  const nativeModule = createNativeModuleMock({
    products: [
      createPlayProduct("weekly", "3,49 €", "P1W"),
      annual,
      createPlayProduct("lifetime", "69,99 €", null),
    ],
    purchases: [],
    flowUpdate: null,
    removeTrialOffer: () => annual.offers.shift(),
    setOwnedProducts(productIds) {
      nativeModule.purchases = productIds.map((productId) => createPlayPurchase(productId));
    },
    queryProducts: jest.fn(async (type, ids) =>
      nativeModule.products.filter(({ id }) => ids.includes(id) && getProductType(id) === type),
    ),
    queryPurchases: jest.fn(async (type) =>
      nativeModule.purchases.filter(({ productIds }) => getProductType(productIds[0]) === type),
    ),
    acknowledgePurchase: jest.fn(async () => {}),
    launchBillingFlow: jest.fn(async ({ productId }) => {
      const purchase = createPlayPurchase("new", {
        productIds: [productId],
        isAcknowledged: false,
      });
      const update = nativeModule.flowUpdate ?? { errorCode: null, purchases: [purchase] };
      nativeModule.emit("onBillingUpdate", update);
    }),
  });
  return nativeModule;
}
