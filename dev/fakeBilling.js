import dayjs from "dayjs";
import { createNanoEvents } from "nanoevents";

import { createBillingError } from "@/adapters/billing/billingError";
import { INACTIVE_ENTITLEMENT } from "@/domain/entitlement";
import { ENTITLEMENT_KEY } from "@/repositories/entitlementRepository";

const PRICES = { annual: "$29.99", weekly: "$2.99", lifetime: "$59.99" };
const BILLING_PERIODS = { weekly: "week", annual: "year" };
const TRIAL_DAYS = 7;
const RESPONSE_DELAY_MS = 600;
const SLOW_RESPONSE_DELAY_MS = 30_000;

/**
 * A store with fixed prices. Given the app's `storage`, its account starts with the entitlement
 * that the app has cached, so that a purchase survives a reload.
 */
export function createFakeBilling({ storage } = {}) {
  const events = createNanoEvents();
  let entitlement = INACTIVE_ENTITLEMENT;
  let pendingProductId = null;
  let purchaseErrorCode = null;
  let isOffline = false;
  let isSlow = false;
  let isTrialIneligible = false;

  async function loadAccount() {
    const cachedText = await storage?.getItem(ENTITLEMENT_KEY);
    if (!cachedText) return;
    const { active, productId, expiresAt } = JSON.parse(cachedText);
    entitlement = { active, productId, expiresAt };
  }
  const accountPromise = loadAccount();

  async function connectToStore() {
    await accountPromise;
    if (isOffline) throw createBillingError("unreachable", "The fake store is offline");
  }

  async function waitForResponse() {
    const delayMs = isSlow ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await connectToStore();
  }

  /** Changes what the account owns without an event, as a purchase on another phone does. */
  function setOwnedProduct(productId) {
    const period = BILLING_PERIODS[productId];
    const expiresAt = period ? dayjs().add(1, period).toISOString() : null;
    entitlement = { active: productId !== null, productId, expiresAt };
  }

  function publishProduct(productId) {
    setOwnedProduct(productId);
    events.emit("entitlementChanged", entitlement);
  }

  return {
    storeId: "appStore",
    subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
    on: (eventName, listener) => events.on(eventName, listener),
    async getProducts() {
      await waitForResponse();
      return Object.entries(PRICES).map(([productId, price]) => {
        const trialEligible = productId === "annual" && !isTrialIneligible && !entitlement.active;
        return { productId, price, trialEligible, trialDays: trialEligible ? TRIAL_DAYS : null };
      });
    },
    async purchase(productId) {
      await waitForResponse();
      if (purchaseErrorCode === "pending") pendingProductId = productId;
      if (purchaseErrorCode) {
        throw createBillingError(purchaseErrorCode, `purchaseErrorCode is "${purchaseErrorCode}"`);
      }
      setOwnedProduct(productId);
      return entitlement;
    },
    async restore() {
      await waitForResponse();
      return entitlement;
    },
    async getEntitlement() {
      await connectToStore();
      return entitlement;
    },

    setOwnedProduct,
    grantProduct: publishProduct,
    revokeProduct: () => publishProduct(null),
    approvePurchase() {
      if (pendingProductId) publishProduct(pendingProductId);
      pendingProductId = null;
    },
    /** `code` is that of a billing error, or null to let purchases complete. */
    setPurchaseErrorCode(code) {
      purchaseErrorCode = code;
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },
    setSlow(nextIsSlow) {
      isSlow = nextIsSlow;
    },
    setTrialIneligible(nextIsTrialIneligible) {
      isTrialIneligible = nextIsTrialIneligible;
    },
  };
}
