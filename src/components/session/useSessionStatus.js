import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/localeHooks";
import { useServiceState } from "@/hooks/useServices";

/** Describes the session as the figure's `posture`, a `title`, a `body` and a `bannerMessage`. */
export function useSessionStatus(view, issue) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const hint = useServiceState("sensor", (sensor) => sensor.hint);
  const isSilent = useServiceState("sensor", (sensor) => sensor.signal === "silent");
  const { mode } = view;

  function getPauseReasonKey() {
    if (issue !== null && issue !== "noEarbuds") return `sensor.issues.${issue}.title`;
    if (hint === "tooDark") return "sensor.hints.tooDark";
    // A face that is in view pauses the session only when it is too far away to be the user.
    if (mode === "camera" && !isSilent) return "sensor.hints.tooFar";
    return `session.paused.${mode}`;
  }

  if (view.phase === "paused") {
    return {
      posture: "paused",
      title: t("session.paused.title"),
      body: t("session.paused.body", { duration: formatDuration(view.pauseRemainingSec) }),
      bannerMessage: t(getPauseReasonKey()),
    };
  }
  if (view.isMismatched) {
    const body = t(`session.mismatch.${mode}`);
    return { posture: "tall", title: t("session.mismatch.title"), body };
  }
  if (view.phase === "neutralCheck") {
    const body = t(view.hasStarted ? "session.check.resumeBody" : "session.check.body");
    return { posture: "tall", title: t("session.check.title"), body };
  }

  function getTrackingBody() {
    if (hint && (isSilent || hint !== "noFace")) return t(`sensor.hints.${hint}`);
    if (isSilent) return t("session.noReading");
    if (view.snoozeRemainingMin > 0) {
      return t("session.snoozed", { duration: formatDuration(view.snoozeRemainingMin * 60) });
    }
    return t(view.isDrifting ? "session.drifting.body" : `session.tall.${mode}`);
  }

  const posture = view.isDrifting ? "drifting" : "tall";
  return { posture, title: t(`session.${posture}.title`), body: getTrackingBody() };
}
