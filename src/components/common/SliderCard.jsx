import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";

import Card from "./Card";
import Slider from "./Slider";
import Typography from "./Typography";

/** A Slider under its label and value, with a caption at each end. */
export default function SliderCard({ minCaption, maxCaption, ...sliderProps }) {
  return (
    <Card isInset style={styles.card}>
      <View aria-hidden style={styles.line}>
        <Typography preset="label">{sliderProps.label}</Typography>
        <Typography preset="heading" color="primary" isTabular style={styles.value}>
          {sliderProps.valueText}
        </Typography>
      </View>
      <Slider {...sliderProps} />
      <View style={styles.line}>
        <Typography preset="caption" color="textSecondary">
          {minCaption}
        </Typography>
        <Typography preset="caption" color="textSecondary">
          {maxCaption}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch", gap: 0 },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  value: { flexShrink: 0 },
});
