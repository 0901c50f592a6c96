const POSTURE_BY_STATUS = {
  tall: "tall",
  drifting: "drifting",
  paused: "paused",
  resuming: "paused",
  starting: "unknown",
  recalibrating: "unknown",
  noReading: "unknown",
};

function getStatus(view, isSensorSilent) {
  if (view.phase === "neutralCheck") return view.hasStarted ? "resuming" : "starting";
  if (view.phase !== "running") return view.phase;
  // Silence precedes a pause by more than one update interval, so the timer has stopped by then.
  if (isSensorSilent) return "noReading";
  return view.isDrifting ? "drifting" : "tall";
}

/**
 * Returns what the live activity shows for the active session's `view`, as JSON with translated
 * text. It shows `current` until the content is stale, and `stale` from then on. Elapsed time counts
 * up by itself from `timerStartMs`; if that is null, it is the fixed `elapsedText`.
 */
export function createLiveActivityContent({ view, isSensorSilent, nowMs, t, formatters }) {
  const status = getStatus(view, isSensorSilent);
  const isMeasuring = status === "tall" || status === "drifting";

  return {
    current: {
      posture: POSTURE_BY_STATUS[status],
      title: t(`liveActivity.${status}.title`),
      detail: t(`liveActivity.${status}.detail`),
      heldTallLabel: t("liveActivity.heldTall"),
      elapsedText: formatters.formatClock(view.elapsedSec),
    },
    stale: {
      posture: "unknown",
      title: t("liveActivity.stale.title"),
      detail: t("liveActivity.stale.detail"),
      heldTallLabel: t("liveActivity.heldTallAsOf", { time: formatters.formatTime(nowMs) }),
      elapsedText: "–",
    },
    appName: t("common.appName"),
    heldTallText: formatters.formatClock(view.heldTallSec),
    elapsedLabel: t("liveActivity.elapsed"),
    timerStartMs: isMeasuring ? nowMs - view.elapsedSec * 1000 : null,
  };
}
