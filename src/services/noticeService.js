import { createStore } from "zustand/vanilla";

const NOTICE_DURATION_MS = 8000;

/** Holds the one transient message that the focused screen shows. */
export function createNoticeService() {
  const store = createStore(() => ({ notice: null }));
  let dismissTimer = null;

  function dismiss() {
    clearTimeout(dismissTimer);
    store.setState({ notice: null });
  }

  /** `tone` is "info", "success", "warning" or "error"; `values` fill the message's placeholders. */
  function show(messageKey, { tone = "info", values } = {}) {
    clearTimeout(dismissTimer);
    dismissTimer = setTimeout(dismiss, NOTICE_DURATION_MS);
    store.setState({ notice: { messageKey, tone, values } });
  }

  return { store, show, dismiss };
}
