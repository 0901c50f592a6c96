import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { getDayPosition, getPercentY, GRID_PERCENTS } from "@/domain/insightsChart";
import { useFormatters } from "@/hooks/localeHooks";
import { listDateLabels } from "@/i18n/insightsText";
import { createThemedStyles } from "@/styles/theme";

import ChartPlot from "./ChartPlot";

const PERCENT_AXIS_WIDTH = 44;
const DATE_LABEL_WIDTH = 80;
const LABEL_HEIGHT = 22;

/** The plot with its axes and a callout over the selected day. */
export default function Chart({ summary, selectedIndex, onSelect }) {
  const styles = useStyles();
  const selectedDay = summary.days[selectedIndex];

  return (
    <View style={styles.chart}>
      <SelectionLabel
        day={selectedDay}
        position={getDayPosition(selectedIndex, summary.days.length)}
      />
      <View>
        <ChartPlot summary={summary} selectedIndex={selectedIndex} onSelect={onSelect} />
        <PercentAxis />
      </View>
      <DateAxis summary={summary} selectedDate={selectedDay.date} />
    </View>
  );
}

function SelectionLabel({ day: { date, heldTallPercent }, position }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatPercent, joinDetails } = useFormatters();
  const value =
    heldTallPercent === null ? t("insights.day.noCheckIn") : formatPercent(heldTallPercent);

  // Dividing the free space at `position` keeps the callout over its day and inside the chart.
  return (
    <View aria-hidden style={styles.calloutTrack}>
      <View style={{ flex: position }} />
      <View style={styles.callout}>
        <Typography preset="axis" color="onPrimary">
          {joinDetails(formatDate(date, "short"), value)}
        </Typography>
      </View>
      <View style={{ flex: 1 - position }} />
    </View>
  );
}

function PercentAxis() {
  const styles = useStyles();
  const { formatPercent } = useFormatters();

  return GRID_PERCENTS.map((percent) => (
    <View key={percent} aria-hidden style={[styles.percentLabel, { top: getPercentY(percent) }]}>
      <Typography preset="axis" color="textSecondary" maxFontSizeMultiplier={1}>
        {formatPercent(percent)}
      </Typography>
    </View>
  ));
}

function DateAxis({ summary, selectedDate }) {
  const styles = useStyles();
  const formatters = useFormatters();

  return (
    <View aria-hidden style={styles.dateAxis}>
      {listDateLabels(summary, formatters).map(({ date, text, position }) => (
        <View key={date} style={[styles.dateLabel, { start: `${100 * position}%` }]}>
          <Typography preset="axis" color={date === selectedDate ? "primary" : "textSecondary"}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { marginEnd: PERCENT_AXIS_WIDTH },
  calloutTrack: { flexDirection: "row", marginHorizontal: -SPACING.sm },
  callout: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.primary,
  },
  percentLabel: {
    position: "absolute",
    end: -PERCENT_AXIS_WIDTH,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: "center",
  },
  dateAxis: { height: LABEL_HEIGHT },
  dateLabel: {
    position: "absolute",
    bottom: 0,
    width: DATE_LABEL_WIDTH,
    marginStart: -DATE_LABEL_WIDTH / 2,
    alignItems: "center",
  },
}));
