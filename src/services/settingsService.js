import { createStore } from "zustand/vanilla";

import { DEFAULT_SETTINGS } from "@/repositories/settingsRepository";

export function createSettingsService({ repositories }) {
  const store = createStore(() => DEFAULT_SETTINGS);

  return {
    store,
    async load() {
      store.setState(await repositories.settings.read());
    },
    update(changes) {
      store.setState(changes);
      return repositories.settings.write(store.getState());
    },
  };
}
