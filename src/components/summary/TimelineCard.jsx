import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import Footnote from "@/components/common/Footnote";
import Typography from "@/components/common/Typography";
import DriftTimeline from "@/components/session/DriftTimeline";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

export default function TimelineCard({ durationSec, driftEvents }) {
  const { t } = useTranslation();
  const { formatClock, formatDuration } = useFormatters();
  const shoulderDriftCount = driftEvents.filter((event) => event.shouldersFlag).length;
  const title = t(driftEvents.length > 0 ? "summary.timeline" : "summary.noDrifts");
  const driftLabels = driftEvents.map((event) =>
    t("summary.driftAt", {
      start: formatDuration(event.startOffsetSec),
      duration: formatDuration(event.durationSec),
    }),
  );

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={[title, ...driftLabels].join(". ")}
        style={styles.chart}
      >
        <Typography preset="label">{title}</Typography>
        <DriftTimeline totalSec={durationSec} elapsedSec={durationSec} driftSpans={driftEvents} />
        <View style={styles.axis}>
          <Typography preset="caption" color="textSecondary">
            {formatClock(0)}
          </Typography>
          <Typography preset="caption" color="textSecondary">
            {formatClock(durationSec)}
          </Typography>
        </View>
      </View>
      {shoulderDriftCount > 0 && (
        <Footnote
          icon="body-outline"
          text={t("summary.shoulders", { count: shoulderDriftCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
