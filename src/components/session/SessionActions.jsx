import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ButtonRow from "@/components/common/ButtonRow";
import SensorIssueActions from "@/components/sensor/SensorIssueActions";
import { useServices, useServiceState } from "@/hooks/useServices";

export default function SessionActions({ view, issue }) {
  const { t } = useTranslation();
  const { session, settings } = useServices();
  const isReceiving = useServiceState("sensor", (sensor) => sensor.signal === "receiving");
  const isSnoozed = view.snoozeRemainingMin > 0;

  const cancel = { variant: "neutral", label: t("common.cancel") };
  const stop = { variant: "strong", icon: "stop", label: t("session.actions.stop") };
  const exit = { ...(view.hasStarted ? stop : cancel), onPress: session.stop };
  const recalibrate = {
    icon: "locate-outline",
    label: t("session.actions.recalibrate"),
    onPress: session.recalibrate,
  };
  const startAnyway = { label: t("session.actions.startAnyway"), onPress: session.startAnyway };
  const snooze = {
    icon: isSnoozed ? "moon" : "moon-outline",
    label: t(isSnoozed ? "session.actions.cancelSnooze" : "session.actions.snooze"),
    onPress: isSnoozed ? session.cancelSnooze : session.snooze,
  };

  function returnToTodayWithMode(defaultMode) {
    settings.update({ defaultMode });
    session.stop();
  }

  if (view.capture) {
    return (
      <>
        <Button {...cancel} onPress={session.cancelRecalibration} />
        {view.capture.stage === "failed" && (
          <Button label={t("common.tryAgain")} onPress={session.recalibrate} />
        )}
      </>
    );
  }
  if (view.phase === "running" || view.phase === "ended") {
    return (
      <>
        <ButtonRow buttons={[recalibrate, snooze]} />
        <Button {...exit} />
      </>
    );
  }
  if (view.isMismatched && !issue) {
    return (
      <>
        <ButtonRow buttons={[exit, startAnyway]} />
        <Button {...recalibrate} />
      </>
    );
  }
  return (
    <>
      {issue && (
        <SensorIssueActions
          issue={issue}
          mode={view.mode}
          onSwitchMode={view.hasStarted ? null : returnToTodayWithMode}
        />
      )}
      {view.phase === "paused" && isReceiving ? (
        <ButtonRow buttons={[recalibrate, exit]} />
      ) : (
        <Button {...exit} />
      )}
    </>
  );
}
