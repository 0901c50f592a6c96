import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "@/components/common/Pill";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";
import { describeChange, describeComparison } from "@/i18n/insightsText";

const TREND_TONES = { better: "success", worse: "warning" };

/** The period's average and its change from the period before. */
export default function PeriodAverage({ summary }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        {summary.averagePercent !== null && (
          <View accessible style={styles.average}>
            <Typography preset="stat">
              {formatters.formatPercent(summary.averagePercent)}
            </Typography>
            <Typography preset="caption" color="textSecondary">
              {t("insights.average")}
            </Typography>
          </View>
        )}
        <ChangePill summary={summary} />
      </View>
      <Typography preset="caption" color="textSecondary">
        {describeComparison(summary, t, formatters)}
      </Typography>
    </View>
  );
}

function ChangePill({ summary }) {
  const { t } = useTranslation();
  const { changePoints, trend } = summary;
  const description = describeChange(summary, t);

  if (!changePoints) return <Pill tone="neutral" label={description} />;

  return (
    <View accessible role="img" aria-label={description}>
      <Pill
        icon={changePoints > 0 ? "arrow-up" : "arrow-down"}
        tone={TREND_TONES[trend] ?? "neutral"}
        label={t("insights.points", { count: Math.abs(changePoints) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  average: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
});
