import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ModeSwitch from "@/components/sensor/ModeSwitch";
import { findActiveCalibration } from "@/domain/calibration";
import { useIsPaid, useServices, useServiceState } from "@/hooks/useServices";

import AllowanceLine from "./AllowanceLine";

export default function TodayActions() {
  const { t } = useTranslation();
  const { session, settings } = useServices();
  const mode = useServiceState("settings", (state) => state.defaultMode);
  const calibrations = useServiceState("calibrations", (state) => state.current);
  const canStart = useServiceState("allowance", (state) => state.canStart);
  const isPaid = useIsPaid();
  const isSessionActive = useServiceState("session", (state) => state.isActive);

  const openSession = () => router.navigate("/session");

  function startSession() {
    if (session.start(mode)) openSession();
  }

  if (isSessionActive)
    return <Button icon="pulse" label={t("today.resume")} onPress={openSession} />;

  return (
    <>
      <ModeSwitch mode={mode} onSelect={(defaultMode) => settings.update({ defaultMode })} />
      {!isPaid && calibrations.length > 0 && <AllowanceLine />}
      {findActiveCalibration(calibrations, mode) ? (
        <Button
          icon="play"
          label={t("today.start")}
          isDisabled={!canStart}
          onPress={startSession}
        />
      ) : (
        <Button
          icon="locate-outline"
          label={t("today.calibrate")}
          onPress={() => router.navigate("/calibrate")}
        />
      )}
    </>
  );
}
