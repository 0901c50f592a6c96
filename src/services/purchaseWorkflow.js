/**
 * - `operation`: the store call in progress, "purchase" or "restore", or null.
 * - `pendingProductId`: a product whose payment awaits approval, or null.
 */
export const IDLE_PURCHASE_STATE = { operation: null, pendingProductId: null };

/** Buys and restores products, one store call at a time, and reports each outcome. */
export function createPurchaseWorkflow({ adapters, notices, store, applyEntitlement }) {
  const { billing, system } = adapters;

  /** Resolves to the entitlement from `callStore`, or to null if it failed or did not start. */
  async function runOperation(operation, callStore, handleError) {
    if (store.getState().operation) return null;
    store.setState({ operation });
    notices.dismiss();
    try {
      const entitlement = await callStore();
      applyEntitlement(entitlement);
      return entitlement;
    } catch (error) {
      handleError(error);
      return null;
    } finally {
      store.setState({ operation: null });
    }
  }

  function reportPurchaseError({ code }, productId) {
    if (code === "pending") store.setState({ pendingProductId: productId });
    else if (code === "cancelled") notices.show("billing.notices.cancelled");
    else if (code === "refused") notices.show("billing.notices.refused", { tone: "error" });
    else if (code === "unreachable") notices.show("billing.notices.unreachable", { tone: "error" });
    else notices.show("billing.notices.failed", { tone: "error" });
  }

  function reportRestoreError({ code }) {
    if (code === "cancelled") notices.show("billing.notices.restoreCancelled");
    else notices.show("billing.notices.restoreFailed", { tone: "error" });
  }

  /** Resolves to whether the purchase completed. */
  async function purchaseProduct(productId) {
    const entitlement = await runOperation(
      "purchase",
      () => billing.purchase(productId),
      (error) => reportPurchaseError(error, productId),
    );
    return entitlement !== null;
  }

  async function restorePurchases() {
    const entitlement = await runOperation("restore", () => billing.restore(), reportRestoreError);
    if (!entitlement) return;
    if (entitlement.active) notices.show("billing.notices.restored", { tone: "success" });
    else notices.show("billing.notices.nothingToRestore");
  }

  async function openSubscriptionSettings() {
    try {
      await system.openUrl(billing.subscriptionsUrl);
    } catch {
      notices.show("billing.notices.manageFailed", { tone: "error" });
    }
  }

  store.subscribe(({ productId, pendingProductId, operation }, previousState) => {
    if (!pendingProductId || !productId || productId === previousState.productId) return;
    store.setState({ pendingProductId: null });
    if (!operation) notices.show("billing.notices.approved", { tone: "success" });
  });

  return {
    storeId: billing.storeId,
    purchaseProduct,
    restorePurchases,
    openSubscriptionSettings,
  };
}
