import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { useColors } from "@/styles/theme";
import { MAX_BAR_FONT_SCALE } from "@/styles/typography";

import Icon from "./Icon";
import { TONES } from "./tones";
import Typography from "./Typography";

export default function Pill({ label, icon, tone = "info", style }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography
        preset="captionStrong"
        color={foreground}
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
});
