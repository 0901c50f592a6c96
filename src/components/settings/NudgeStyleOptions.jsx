import { useTranslation } from "react-i18next";

import OptionList from "@/components/common/OptionList";
import { NUDGE_STYLES } from "@/domain/session/nudgeSchedule";
import { useServices, useServiceState } from "@/hooks/useServices";

const STYLE_ICONS = {
  tone: "musical-note-outline",
  tap: "radio-outline",
  both: "notifications-outline",
};

/** Chooses the nudge style, and plays each choice. */
export default function NudgeStyleOptions() {
  const { t } = useTranslation();
  const { cues, settings } = useServices();
  const selectedStyle = useServiceState("settings", (state) => state.nudgeStyle);
  const options = NUDGE_STYLES.map((value) => ({
    value,
    icon: STYLE_ICONS[value],
    title: t(`nudgeStyles.${value}.name`),
    subtitle: t(`nudgeStyles.${value}.description`),
  }));

  function selectStyle(nudgeStyle) {
    settings.update({ nudgeStyle });
    cues.playNudge();
  }

  return (
    <OptionList
      label={t("settings.nudgeStyle")}
      options={options}
      selectedValue={selectedStyle}
      onSelect={selectStyle}
    />
  );
}
