import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";

import Icon from "./Icon";
import Typography from "./Typography";

/** A quiet line of text after a small icon. */
export default function Footnote({ icon, text, isCentered = false }) {
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Typography preset="caption" color="textSecondary">
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  centered: { alignSelf: "center" },
});
