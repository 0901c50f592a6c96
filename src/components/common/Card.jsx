import { View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

/** `isInset` gives the tinted card for use on a card-coloured screen. */
export default function Card({ isInset = false, style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, isInset && styles.inset, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.inset },
}));
