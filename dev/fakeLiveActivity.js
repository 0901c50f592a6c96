import { createStore } from "zustand/vanilla";

/** A Lock Screen in memory. Its store holds `activity`: `{ content, staleDate }` or null. */
export function createFakeLiveActivity({ isSupported = true } = {}) {
  const store = createStore(() => ({ activity: null }));
  let isDisabled = false;
  let isDroppingUpdates = false;

  return {
    isSupported,
    async start(content, staleDate) {
      if (isDisabled) throw new Error("Live activities are disabled in the system settings");
      store.setState({ activity: { content, staleDate } });
    },
    async update(content, staleDate) {
      if (store.getState().activity === null || isDroppingUpdates) return;
      store.setState({ activity: { content, staleDate } });
    },
    endAll: async () => store.setState({ activity: null }),

    store,
    setDisabled(nextIsDisabled) {
      isDisabled = nextIsDisabled;
    },
    setDroppingUpdates(nextIsDroppingUpdates) {
      isDroppingUpdates = nextIsDroppingUpdates;
    },
  };
}
