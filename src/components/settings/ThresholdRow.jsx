import { useState } from "react";
import { useTranslation } from "react-i18next";

import ThresholdSlider from "@/components/calibration/ThresholdSlider";
import Typography from "@/components/common/Typography";
import SheetRow from "@/components/modals/SheetRow";
import { findActiveCalibration, MODES } from "@/domain/calibration";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useServiceState } from "@/hooks/useServices";

/** Each calibrated mode has its own threshold. */
export default function ThresholdRow() {
  const { t } = useTranslation();
  const { formatDegrees, joinDetails } = useFormatters();
  const current = useServiceState("calibrations", (state) => state.current);
  const activeCalibrations = MODES.flatMap((mode) => findActiveCalibration(current, mode) ?? []);
  const summaries = activeCalibrations.map(
    ({ mode, thresholdDeg }) => `${t(`modes.${mode}.name`)} ${formatDegrees(thresholdDeg)}`,
  );

  return (
    <SheetRow
      icon="speedometer-outline"
      title={t("settings.threshold")}
      subtitle={joinDetails(...summaries)}
    >
      <Typography color="textSecondary">{t("settings.thresholdHelp")}</Typography>
      {activeCalibrations.map((calibration) => (
        <ModeThreshold key={calibration.mode} calibration={calibration} />
      ))}
    </SheetRow>
  );
}

/** Saves only at the end of a drag, because each change creates a new calibration. */
function ModeThreshold({ calibration: { mode, thresholdDeg } }) {
  const { t } = useTranslation();
  const { calibrations } = useServices();
  const [draftDeg, setDraftDeg] = useState(thresholdDeg);

  return (
    <ThresholdSlider
      label={t(`modes.${mode}.name`)}
      value={draftDeg}
      onChange={setDraftDeg}
      onCommit={(value) => calibrations.setThreshold(mode, value)}
    />
  );
}
