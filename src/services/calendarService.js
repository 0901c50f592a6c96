import { createStore } from "zustand/vanilla";

import { getLocalDate, getMsUntilMidnight } from "@/domain/localDate";

// Timers do not follow a change of the clock or the time zone, so the date is also polled.
const POLL_INTERVAL_MS = 60_000;

/** Keeps `today` equal to the phone's local date. */
export function createCalendarService({ adapters }) {
  const store = createStore(() => ({ today: getLocalDate(Date.now()) }));
  let refreshTimer = null;

  function refreshDate() {
    const nowMs = Date.now();
    store.setState({ today: getLocalDate(nowMs) });
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refreshDate, Math.min(getMsUntilMidnight(nowMs), POLL_INTERVAL_MS));
  }

  adapters.appState.on("foreground", refreshDate);

  return { store, load: refreshDate };
}
