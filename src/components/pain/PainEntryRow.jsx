import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { getIntensityLevel, MAX_INTENSITY } from "@/domain/painEntry";
import { useFormatters } from "@/hooks/useLocale";
import { joinLabel, joinWithDot } from "@/utils/joinText";

import IntensityRing from "./IntensityRing";

/** A stored pain entry as a row that opens it for editing. */
export default function PainEntryRow({ entry, ...touchableProps }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { id, localDate, intensity, note } = entry;
  const area = t(`pain.areas.${entry.area}`);
  const time = formatTime(entry.at);
  const intensityLabel = t("pain.intensityValue", { intensity, max: MAX_INTENSITY });

  return (
    <Touchable
      aria-label={joinLabel(area, intensityLabel, time, note)}
      style={styles.row}
      onPress={() => router.navigate({ pathname: "/pain/entry", params: { id, localDate } })}
      {...touchableProps}
    >
      <IntensityRing intensity={intensity} />
      <View style={styles.text}>
        <Typography preset="label">{area}</Typography>
        <Typography preset="caption" color="textSecondary">
          {joinWithDot(t(`pain.levels.${getIntensityLevel(intensity)}`), time)}
        </Typography>
        {Boolean(note) && (
          <Typography preset="caption" numberOfLines={2} testID="verbatim" style={styles.note}>
            {note}
          </Typography>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, alignItems: "flex-start" },
  note: { marginTop: SPACING.xs },
});
