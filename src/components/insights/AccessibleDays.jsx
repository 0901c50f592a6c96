import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RANGE_DAY_COUNTS } from "@/domain/insights";

import { useDayDescription } from "./useDayDescription";

const MONTH_DAY_COUNT = RANGE_DAY_COUNTS.month;
const DAY_STEPS = {
  increment: 1,
  decrement: -1,
  nextMonth: MONTH_DAY_COUNT,
  previousMonth: -MONTH_DAY_COUNT,
};

/**
 * The chart as the screen reader finds it. Up to a month, each day is an element. A year would be
 * 365 swipes to get past, so it is one adjustable element that steps by a day or a month.
 */
export default function AccessibleDays({ days, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const describeDay = useDayDescription();

  if (days.length <= MONTH_DAY_COUNT) {
    return days.map((day) => (
      <View
        key={day.date}
        accessible
        role="img"
        aria-label={describeDay(day)}
        style={styles.slot}
      />
    ));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("insights.chartLabel")}
      aria-valuetext={describeDay(days[selectedIndex])}
      accessibilityActions={[
        { name: "increment" },
        { name: "decrement" },
        { name: "previousMonth", label: t("insights.day.previousMonth") },
        { name: "nextMonth", label: t("insights.day.nextMonth") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(selectedIndex + DAY_STEPS[nativeEvent.actionName])
      }
      style={styles.slot}
    />
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
