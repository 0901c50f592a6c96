import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import SliderCard from "@/components/common/SliderCard";
import SheetRow from "@/components/modals/SheetRow";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useServiceState } from "@/hooks/useServices";

// A silent tone would leave the "Tone" style with no nudge at all.
const MIN_VOLUME_PERCENT = 5;

export default function VolumeRow() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { cues, settings } = useServices();
  const percent = useServiceState("settings", ({ volume }) => Math.round(volume * 100));

  function changeVolume(nextPercent) {
    if (nextPercent !== percent) settings.update({ volume: nextPercent / 100 });
  }

  return (
    <SheetRow
      icon="volume-medium-outline"
      title={t("settings.volume")}
      subtitle={formatPercent(percent)}
    >
      <SliderCard
        label={t("settings.volumeLevel")}
        value={percent}
        valueText={formatPercent(percent)}
        min={MIN_VOLUME_PERCENT}
        max={100}
        step={5}
        minCaption={t("settings.quiet")}
        maxCaption={t("settings.loud")}
        onChange={changeVolume}
        onCommit={cues.previewVolume}
      />
      <Button
        variant="secondary"
        icon="play"
        label={t("settings.playTone")}
        onPress={cues.previewVolume}
      />
    </SheetRow>
  );
}
