import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/common/SegmentedControl";
import { MODE_ICONS } from "@/constants/icons";
import { MODES } from "@/domain/calibration";

export default function ModeSwitch({ mode, onSelect }) {
  const { t } = useTranslation();
  const options = MODES.map((value) => ({
    value,
    label: t(`modes.${value}.name`),
    icon: MODE_ICONS[value],
  }));

  return (
    <SegmentedControl
      label={t("modes.label")}
      options={options}
      selectedValue={mode}
      onSelect={onSelect}
    />
  );
}
