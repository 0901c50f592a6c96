import { createStore } from "zustand/vanilla";

import { NewerFormatError } from "@/repositories/storage/formatVersion";

/**
 * Opens storage and calls `load()` on each of `services` that has one, in order. `status` is
 * "loading", "ready", "failed" or "newerFormat".
 */
export function createStartupService(repositories, services) {
  const store = createStore(() => ({ status: "loading" }));

  async function loadServices() {
    try {
      await repositories.open();
      for (const service of Object.values(services)) await service.load?.();
      await services.session.recoverSessions();
      store.setState({ status: "ready" });
    } catch (error) {
      store.setState({ status: error instanceof NewerFormatError ? "newerFormat" : "failed" });
    }
  }

  return { store, loadServices };
}
