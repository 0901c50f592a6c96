import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "@/components/common/Banner";
import ListRow from "@/components/common/ListRow";
import Message from "@/components/common/Message";
import ProgressRing from "@/components/common/ProgressRing";
import RowGroup from "@/components/common/RowGroup";
import StatGroup from "@/components/common/StatGroup";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { FREE_LIMIT_SEC, isCheckIn, MAX_UNCOUNTED_DURATION_SEC } from "@/domain/allowance";
import { getHeldTallPercent } from "@/domain/dailyTotals";
import { useIsNarrow } from "@/hooks/layoutHooks";
import { useFormatters } from "@/hooks/localeHooks";
import { useIsPaid } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

import TimelineCard from "./TimelineCard";

const TITLE_KEYS = {
  user: "summary.title.complete",
  limit: "summary.title.complete",
  sensorLost: "summary.title.early",
  interrupted: "summary.title.early",
};

export default function SummaryContent({ session, driftEvents }) {
  const { t } = useTranslation();
  const { formatClock, formatDuration, formatNumber, formatPercent } = useFormatters();
  const isPaid = useIsPaid();
  const ringSize = useIsNarrow() ? 148 : 188;
  const percent = getHeldTallPercent(session) ?? 0;
  const isCounted = isCheckIn(session);
  const sentences = [
    t("summary.heldTallFor", { duration: formatDuration(session.heldTallSec) }),
    t(`summary.endReasons.${session.endReason}`, { limit: formatDuration(FREE_LIMIT_SEC) }),
  ];

  return (
    <>
      <View style={styles.headline}>
        <ProgressRing size={ringSize} strokeWidth={ringSize / 12} progress={percent / 100}>
          <View accessible style={styles.ringText}>
            <Typography preset="stat" isCentered maxFontSizeMultiplier={1.1}>
              {formatPercent(percent)}
            </Typography>
            <Typography
              preset="control"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {t("summary.heldTall")}
            </Typography>
          </View>
        </ProgressRing>
        <Message
          title={t(isCounted ? TITLE_KEYS[session.endReason] : "summary.title.short")}
          body={sentences.join("\n")}
        />
      </View>
      {!isCounted && (
        <Banner
          message={t("summary.tooShort", { duration: formatDuration(MAX_UNCOUNTED_DURATION_SEC) })}
        />
      )}
      <StatGroup
        stats={[
          { label: t("summary.duration"), value: formatClock(session.durationSec) },
          { label: t("summary.drifts"), value: formatNumber(session.driftCount) },
          { label: t("summary.longestDrift"), value: formatClock(session.longestDriftSec) },
        ]}
      />
      <TimelineCard durationSec={session.durationSec} driftEvents={driftEvents} />
      {session.endReason === "limit" && !isPaid && (
        <RowGroup>
          <ListRow
            icon="infinite"
            title={t("summary.unlock")}
            onPress={() => openPaywall("checkIns")}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.sm },
  ringText: { maxWidth: "76%" },
});
