import { useTranslation } from "react-i18next";

import SliderCard from "@/components/common/SliderCard";
import { MAX_THRESHOLD_DEG, MIN_THRESHOLD_DEG } from "@/domain/calibration";
import { useFormatters } from "@/hooks/localeHooks";

export default function ThresholdSlider(sliderProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();

  return (
    <SliderCard
      min={MIN_THRESHOLD_DEG}
      max={MAX_THRESHOLD_DEG}
      step={1}
      valueText={formatDegrees(sliderProps.value)}
      minCaption={t("calibration.threshold.sensitive", { angle: formatDegrees(MIN_THRESHOLD_DEG) })}
      maxCaption={t("calibration.threshold.relaxed", { angle: formatDegrees(MAX_THRESHOLD_DEG) })}
      {...sliderProps}
    />
  );
}
