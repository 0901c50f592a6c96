import { createStore } from "zustand/vanilla";

import {
  ageEntitlement,
  getCacheAgeMs,
  hasPaidAccess,
  INACTIVE_ENTITLEMENT,
  isSubscription,
} from "@/domain/entitlement";
import { setChangedState } from "@/utils/setChangedState";

import { createPurchaseWorkflow, IDLE_PURCHASE_STATE } from "./purchaseWorkflow";

// Timers do not follow a change of the clock, so the cache's age is polled.
const POLL_INTERVAL_MS = 60_000;
const RECHECK_AGE_MS = 3_600_000;

/**
 * Caches what the store account owns and decides `isPaid`. A `productId` without `isPaid` is a
 * subscription that the store has not confirmed within the trust period.
 */
export function createEntitlementService({ adapters, repositories, notices }) {
  // Null until `load`, since nothing may be written before the storage format has been checked.
  let cachedEntitlement = null;
  let updateCount = 0;
  const store = createStore(() => ({
    ...deriveState(INACTIVE_ENTITLEMENT),
    ...IDLE_PURCHASE_STATE,
  }));

  function saveEntitlement(entitlement) {
    cachedEntitlement = entitlement;
    setChangedState(store, deriveState(entitlement));
    repositories.entitlement.write(entitlement);
  }

  function applyEntitlement(entitlement) {
    if (!cachedEntitlement) return;
    updateCount += 1;
    if (!entitlement.active && !cachedEntitlement.active) return;
    saveEntitlement({ ...entitlement, lastCheckedAt: new Date().toISOString() });
  }

  async function checkEntitlement() {
    const initialUpdateCount = updateCount;
    // A failed check changes nothing.
    const entitlement = await adapters.billing.getEntitlement().catch(() => null);
    // An update that arrived during the check, such as a purchase, is newer than its result.
    if (entitlement && updateCount === initialUpdateCount) applyEntitlement(entitlement);
  }

  const hasSubscription = () => isSubscription(cachedEntitlement?.productId);

  function ageSubscription() {
    if (hasSubscription()) saveEntitlement(ageEntitlement(cachedEntitlement, Date.now()));
  }

  function refreshEntitlement() {
    ageSubscription();
    checkEntitlement();
  }

  function pollSubscription() {
    ageSubscription();
    if (hasSubscription() && getCacheAgeMs(cachedEntitlement) >= RECHECK_AGE_MS) checkEntitlement();
  }

  /** Also checks the entitlement, so that a subscriber is not offered a second plan. */
  async function getProducts() {
    const [products] = await Promise.all([adapters.billing.getProducts(), checkEntitlement()]);
    return products;
  }

  async function load() {
    if (cachedEntitlement) return;
    cachedEntitlement = (await repositories.entitlement.read()) ?? INACTIVE_ENTITLEMENT;
    refreshEntitlement();
    setChangedState(store, deriveState(cachedEntitlement));
    setInterval(pollSubscription, POLL_INTERVAL_MS);
  }

  adapters.billing.on("entitlementChanged", applyEntitlement);
  adapters.appState.on("foreground", refreshEntitlement);

  return {
    store,
    load,
    getProducts,
    ...createPurchaseWorkflow({ adapters, notices, store, applyEntitlement }),
  };
}

function deriveState(entitlement) {
  const { productId, expiresAt } = entitlement;
  return { isPaid: hasPaidAccess(entitlement), productId, expiresAt };
}
