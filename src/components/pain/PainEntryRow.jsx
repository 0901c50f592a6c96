import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ThumbnailRow from "@/components/common/ThumbnailRow";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { getIntensityLevel, MAX_INTENSITY } from "@/domain/painEntry";
import { useFormatters } from "@/hooks/localeHooks";
import { joinLabel } from "@/utils/joinLabel";

import IntensityRing from "./IntensityRing";

/** A stored pain entry as a row that opens it for editing. */
export default function PainEntryRow({ entry, ...touchableProps }) {
  const { t } = useTranslation();
  const { formatTime, joinDetails } = useFormatters();
  const { id, localDate, intensity, note } = entry;
  const area = t(`pain.areas.${entry.area}`);
  const time = formatTime(entry.at);
  const intensityLabel = t("pain.intensityValue", { intensity, max: MAX_INTENSITY });

  return (
    <ThumbnailRow
      thumbnail={<IntensityRing intensity={intensity} />}
      title={area}
      subtitle={joinDetails(t(`pain.levels.${getIntensityLevel(intensity)}`), time)}
      aria-label={joinLabel(area, intensityLabel, time, note)}
      onPress={() => router.navigate({ pathname: "/pain/entry", params: { id, localDate } })}
      {...touchableProps}
    >
      {Boolean(note) && (
        <Typography preset="caption" numberOfLines={2} testID="verbatim" style={styles.note}>
          {note}
        </Typography>
      )}
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.xs } });
