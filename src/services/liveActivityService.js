import { createLiveActivityContent } from "./liveActivityContent";

const UPDATE_INTERVAL_MS = 5000;
const STALE_AFTER_MS = 15_000;

/** Shows a subscriber's earbud session on the Lock Screen. */
export function createLiveActivityService({ adapters: { liveActivity }, locale, sensor, session }) {
  if (!liveActivity.isSupported) return { isSupported: false };
  let updateTimer = null;

  /** `send` is the adapter's `start` or `update`. */
  async function sendContent(send) {
    const nowMs = Date.now();
    const content = createLiveActivityContent({
      view: session.store.getState(),
      isSensorSilent: sensor.store.getState().signal === "silent",
      nowMs,
      t: locale.i18n.t,
      formatters: locale.store.getState().formatters,
    });
    await send(content, new Date(nowMs + STALE_AFTER_MS));
  }

  function startActivity() {
    sendContent(liveActivity.start).catch(ignoreFailure);
    // Unchanged content is sent too, because each update renews the stale date.
    updateTimer = setInterval(
      () => sendContent(liveActivity.update).catch(ignoreFailure),
      UPDATE_INTERVAL_MS,
    );
  }

  function endActivities() {
    clearInterval(updateTimer);
    liveActivity.endAll().catch(ignoreFailure);
  }

  // The view becomes active at the Start tap, and iOS starts an activity only in the foreground.
  session.store.subscribe((view, previousView) => {
    if (needsActivity(view) === needsActivity(previousView)) return;
    if (needsActivity(view)) startActivity();
    else endActivities();
  });

  return {
    isSupported: true,
    /** Ends any activity that a killed process left behind. */
    load() {
      if (!needsActivity(session.store.getState())) endActivities();
    },
  };
}

/** A paid session has no limit and never regains one, so a lapse keeps the activity. */
function needsActivity({ isActive, mode, limitSec }) {
  return isActive && mode === "earbud" && limitSec === null;
}

/** The user can turn live activities off in the system settings, and a session needs none. */
function ignoreFailure() {}
