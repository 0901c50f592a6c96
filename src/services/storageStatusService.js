import { createStore } from "zustand/vanilla";

/** Tells the user about failed writes and quarantined records. */
export function createStorageStatusService({ repositories, notices }) {
  const store = createStore(() => ({ hasFailedWrite: false }));

  repositories.on("writeFailureChanged", (hasFailedWrite) => store.setState({ hasFailedWrite }));
  repositories.on("quarantined", (count) =>
    notices.show("storage.quarantined", { tone: "warning", values: { count } }),
  );

  return { store, retryWrites: repositories.flushWrites };
}
