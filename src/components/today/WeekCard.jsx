import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/common/Card";
import ProgressRing from "@/components/common/ProgressRing";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

const RING_SIZE = 33;

export default function WeekCard({ totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeDayCount = totals.filter((total) => total.sessions.length > 0).length;

  return (
    <Card>
      <View style={[styles.line, styles.header]}>
        <Typography preset="label" role="heading">
          {t("today.week")}
        </Typography>
        <Typography preset="caption" color="textSecondary">
          {t("today.activeDays", { count: activeDayCount })}
        </Typography>
      </View>
      <View style={styles.line}>
        {totals.map((total) => (
          <DayRing key={total.date} total={total} isToday={total === totals.at(-1)} />
        ))}
      </View>
    </Card>
  );
}

function DayRing({ total: { date, heldTallPercent }, isToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatPercent } = useFormatters();
  const isEmpty = heldTallPercent === null;
  const fullDate = formatDate(date, "full");
  const label = isEmpty
    ? t("today.dayEmpty", { date: fullDate })
    : t("today.dayHeldTall", { date: fullDate, percent: formatPercent(heldTallPercent) });

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {isEmpty ? (
        <View style={styles.emptyRing} />
      ) : (
        <ProgressRing
          size={RING_SIZE}
          strokeWidth={5}
          progress={heldTallPercent / 100}
          trackColor="track"
        />
      )}
      <Typography preset="axis" color={isToday ? "primary" : "textSecondary"}>
        {formatDate(date, "weekdayInitial")}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  header: { flexWrap: "wrap", columnGap: SPACING.md },
  day: { alignItems: "center", gap: 6 },
  emptyRing: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
    opacity: 0.5,
  },
}));
