import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

import DriftTimeline from "./DriftTimeline";

const MIN_TIMELINE_SEC = 60;

export default function SessionTimer({ view }) {
  const { t } = useTranslation();
  const { formatClock, formatDuration } = useFormatters();
  const { elapsedSec, heldTallSec } = view;
  const label = t("session.timerLabel", {
    heldTall: formatDuration(heldTallSec),
    elapsed: formatDuration(elapsedSec),
  });

  return (
    <View style={styles.timers}>
      <View accessible role="timer" aria-label={label}>
        <Typography preset="figure" isCentered isTabular>
          {formatClock(heldTallSec)}
        </Typography>
        <Typography preset="caption" color="textSecondary" isCentered isTabular>
          {t("session.timerCaption", { elapsed: formatClock(elapsedSec) })}
        </Typography>
      </View>
      <DriftTimeline
        totalSec={view.limitSec ?? Math.max(MIN_TIMELINE_SEC, elapsedSec)}
        elapsedSec={elapsedSec}
        driftSpans={view.driftSpans}
        openDriftStartSec={view.openDriftStartSec}
      />
    </View>
  );
}

const styles = StyleSheet.create({ timers: { alignSelf: "stretch", gap: SPACING.lg } });
