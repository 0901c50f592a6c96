import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import RoundButton from "@/components/common/RoundButton";
import RowGroup from "@/components/common/RowGroup";
import Typography from "@/components/common/Typography";
import PainEntryRow from "@/components/pain/PainEntryRow";
import SessionRow from "@/components/summary/SessionRow";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

import { useDayDescription } from "./useDayDescription";

/** The selected day's figures, check-ins and pain entries, with buttons to its neighbours. */
export default function DayDetails({ days, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const describeDay = useDayDescription();
  const day = days[selectedIndex];

  function selectAndAnnounce(dayIndex) {
    onSelect(dayIndex);
    AccessibilityInfo.announceForAccessibility(describeDay(days[dayIndex]));
  }

  return (
    <RowGroup>
      <View style={styles.header}>
        <RoundButton
          isRepeatable
          icon="chevron-back"
          label={t("insights.day.previous")}
          isDisabled={selectedIndex === 0}
          onPress={() => selectAndAnnounce(selectedIndex - 1)}
        />
        <DayFigures day={day} />
        <RoundButton
          isRepeatable
          icon="chevron-forward"
          label={t("insights.day.next")}
          isDisabled={selectedIndex === days.length - 1}
          onPress={() => selectAndAnnounce(selectedIndex + 1)}
        />
      </View>
      {day.sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {day.painEntries.map((entry) => (
        <PainEntryRow key={entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

function DayFigures({ day }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, joinDetails } = useFormatters();
  const figures =
    day.heldTallPercent === null
      ? t("insights.day.noCheckIn")
      : joinDetails(
          t("insights.day.heldTall", { percent: formatPercent(day.heldTallPercent) }),
          t("units.drifts", { count: day.driftCount }),
        );

  return (
    <View style={styles.figures}>
      <Typography preset="label" role="heading" isCentered maxFontSizeMultiplier={1.4}>
        {formatDate(day.date, "full")}
      </Typography>
      <Typography preset="caption" color="textSecondary" isCentered>
        {figures}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  figures: { flex: 1 },
});
