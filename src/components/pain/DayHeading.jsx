import { StyleSheet, View } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { listDatesEndingOn } from "@/domain/localDate";
import { useFormatters } from "@/hooks/localeHooks";
import { useToday } from "@/hooks/useServices";

/** Names a day in two ways: "Yesterday" and "7 Jan", or for an older day "28 Dec" and "Monday". */
export default function DayHeading({ localDate }) {
  const { formatDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const isInPastWeek = listDatesEndingOn(today, 7).includes(localDate);

  return (
    <View accessible role="heading" style={styles.heading}>
      <Typography preset="label">{formatRelativeDate(localDate, today)}</Typography>
      <Typography preset="caption" color="textSecondary">
        {formatDate(localDate, isInPastWeek ? "short" : "weekday")}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
