import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "@/components/common/Pill";
import ShouldersPill from "@/components/sensor/ShouldersPill";
import { MODE_ICONS } from "@/constants/icons";
import { SPACING } from "@/constants/sizes";
import { useIsNarrow } from "@/hooks/layoutHooks";
import { useFormatters } from "@/hooks/localeHooks";

export default function SessionHeader({ view: { mode, hasStarted, limitSec, elapsedSec } }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const isNarrow = useIsNarrow();
  const showsShoulders = mode === "camera" && hasStarted;
  const hasRoomForMode = !(isNarrow && showsShoulders && limitSec !== null);

  return (
    <View style={styles.header}>
      {hasRoomForMode && (
        <Pill icon={MODE_ICONS[mode]} label={t(`modes.${mode}.name`)} style={styles.mode} />
      )}
      {showsShoulders && <ShouldersPill />}
      {limitSec !== null && (
        <Pill
          tone="neutral"
          label={t("session.remaining", { time: formatClock(limitSec - elapsedSec) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  mode: { marginEnd: "auto" },
});
