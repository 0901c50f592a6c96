import { createStore } from "zustand/vanilla";

export function createEntitlementService() {
  return { store: createStore(() => ({ isPaid: false })) };
}
