import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { findActiveCalibration } from "@/domain/calibration";
import { getLocalDate } from "@/domain/localDate";
import { useFormatters } from "@/hooks/localeHooks";
import { useServiceState, useToday } from "@/hooks/useServices";

export default function RecalibrateRow() {
  const { t } = useTranslation();
  const { formatRelativeDate, joinDetails } = useFormatters();
  const today = useToday();
  const mode = useServiceState("settings", (settings) => settings.defaultMode);
  const calibration = useServiceState("calibrations", ({ current }) =>
    findActiveCalibration(current, mode),
  );
  const status = calibration
    ? t("settings.calibratedOn", {
        date: formatRelativeDate(getLocalDate(calibration.capturedAt), today),
      })
    : t("settings.notCalibrated");

  return (
    <ListRow
      icon="locate-outline"
      title={t(calibration ? "settings.recalibrate" : "today.calibrate")}
      subtitle={joinDetails(t(`modes.${mode}.name`), status)}
      onPress={() => router.navigate("/calibrate")}
    />
  );
}
