import { useTranslation } from "react-i18next";

import OptionList from "@/components/common/OptionList";
import Typography from "@/components/common/Typography";
import SheetRow from "@/components/modals/SheetRow";
import { NUDGE_DELAYS_SEC } from "@/domain/session/nudgeSchedule";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useServiceState } from "@/hooks/useServices";

export default function NudgeDelayRow() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { settings } = useServices();
  const selectedDelaySec = useServiceState("settings", (state) => state.nudgeDelaySec);

  return (
    <SheetRow
      icon="timer-outline"
      title={t("settings.nudgeDelay")}
      subtitle={formatDuration(selectedDelaySec)}
    >
      <Typography color="textSecondary">{t("settings.nudgeDelayHelp")}</Typography>
      <OptionList
        label={t("settings.nudgeDelay")}
        options={NUDGE_DELAYS_SEC.map((value) => ({ value, title: formatDuration(value) }))}
        selectedValue={selectedDelaySec}
        onSelect={(nudgeDelaySec) => settings.update({ nudgeDelaySec })}
      />
    </SheetRow>
  );
}
