import { createStore } from "zustand/vanilla";

/** A health store in memory. Like the real ones, it keeps one record for each session id. */
export function createFakeHealth({ provider = "appleHealth" } = {}) {
  const recordStore = createStore(() => ({}));
  let availability = "available";
  let isDenied = false;
  let isFailing = false;

  async function checkPermission() {
    if (isFailing) throw new Error("The fake health store is set to fail");
    return !isDenied;
  }

  return {
    provider,
    installUrl: "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata",
    getAvailability: async () => availability,
    canWrite: async () => !isDenied,
    requestWrite: checkPermission,
    async writeMindful(start, end, sessionId) {
      const isAllowed = await checkPermission();
      if (isAllowed) recordStore.setState({ [sessionId]: { sessionId, start, end } });
      return isAllowed;
    },

    recordStore,
    listRecords: () => Object.values(recordStore.getState()),
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    /** Refuses the next request, and revokes a permission that was granted. */
    setDenied(nextIsDenied) {
      isDenied = nextIsDenied;
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
