import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { useColors } from "@/styles/theme";

import Icon from "./Icon";
import { TONES } from "./tones";
import Typography from "./Typography";

/** A tinted box that sets `text`, and any `children` after it, apart under a heading. */
export default function Callout({ icon, tone = "info", title, text, children }) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.box, { backgroundColor: colors[background] }]}>
      <View style={styles.heading}>
        <Icon name={icon} color={foreground} />
        <Typography preset="label" color={foreground} role="heading">
          {title}
        </Typography>
      </View>
      <Typography>{text}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
