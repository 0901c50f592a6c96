/** In order of precedence, for a store account that owns more than one. */
export const PRODUCT_IDS = ["lifetime", "annual", "weekly"];

export const OFFLINE_TRUST_DAYS = 7;

const OFFLINE_TRUST_MS = OFFLINE_TRUST_DAYS * 86_400_000;

export const INACTIVE_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

export function isSubscription(productId) {
  return productId === "weekly" || productId === "annual";
}

/** Returns the entitlement that the paid-for `purchases`, each `{ productId, expiresAt }`, give. */
export function deriveEntitlement(purchases) {
  for (const productId of PRODUCT_IDS) {
    const purchase = purchases.find((candidate) => candidate.productId === productId);
    if (purchase) return { active: true, productId, expiresAt: purchase.expiresAt };
  }
  return INACTIVE_ENTITLEMENT;
}

/** Returns how long before its latest clock reading the store last confirmed an entitlement. */
export function getCacheAgeMs({ lastCheckedAt, lastSeenAt = lastCheckedAt }) {
  return Date.parse(lastSeenAt) - Date.parse(lastCheckedAt);
}

/**
 * Records the clock reading `nowMs` in a cached `entitlement`. If the clock has moved backwards,
 * `lastCheckedAt` moves with it, so that the cache's age never decreases.
 */
export function ageEntitlement(entitlement, nowMs) {
  const ageMs = Math.max(getCacheAgeMs(entitlement), nowMs - Date.parse(entitlement.lastCheckedAt));
  return {
    ...entitlement,
    lastCheckedAt: new Date(nowMs - ageMs).toISOString(),
    lastSeenAt: new Date(nowMs).toISOString(),
  };
}

/** Whether a cached `entitlement` unlocks the paid features. `expiresAt` is for display only. */
export function hasPaidAccess(entitlement) {
  if (!entitlement.active) return false;
  return !isSubscription(entitlement.productId) || getCacheAgeMs(entitlement) < OFFLINE_TRUST_MS;
}
