import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import StatGroup from "@/components/common/StatGroup";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { hasRecords } from "@/domain/insights";
import { useFormatters } from "@/hooks/localeHooks";
import { formatPeriod, listTotals } from "@/i18n/insightsText";

import Chart from "./Chart";
import ChartLegend from "./ChartLegend";
import DayDetails from "./DayDetails";
import PeriodAverage from "./PeriodAverage";

/** A period that has records. Until the user selects one of its days, the latest with any is shown. */
export default function PeriodOverview({ summary }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedDate, setSelectedDate] = useState(null);
  // The details never shrink, so that a day with fewer rows does not move the scroll position.
  const [detailsHeight, setDetailsHeight] = useState(0);
  const { days, range, trend } = summary;
  const matchingIndex = days.findIndex((day) => day.date === selectedDate);
  const selectedIndex = matchingIndex >= 0 ? matchingIndex : days.findLastIndex(hasRecords);

  function selectDay(dayIndex) {
    setSelectedDate(days[Math.max(0, Math.min(days.length - 1, dayIndex))].date);
  }

  return (
    <>
      <View style={styles.headline}>
        <Typography preset="caption" color="textSecondary">
          {formatPeriod(summary, range === "year" ? "shortWithYear" : "short", t, formatters)}
        </Typography>
        <Typography preset="title" role="heading">
          {t(`insights.headlines.${trend}`)}
        </Typography>
      </View>
      <Card>
        <PeriodAverage summary={summary} />
        <Chart summary={summary} selectedIndex={selectedIndex} onSelect={selectDay} />
        <ChartLegend />
      </Card>
      {summary.activeDayCount > 0 && <StatGroup stats={listTotals(summary, t, formatters)} />}
      <View
        style={{ minHeight: detailsHeight }}
        onLayout={({ nativeEvent }) => setDetailsHeight(Math.floor(nativeEvent.layout.height))}
      >
        <DayDetails days={days} selectedIndex={selectedIndex} onSelect={selectDay} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ headline: { marginTop: SPACING.xs } });
