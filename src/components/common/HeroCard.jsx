import { View } from "react-native";

import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/layoutHooks";
import { createThemedStyles, useColors } from "@/styles/theme";

/** A blue card with its `children` beside the figure. Large text takes the figure's room. */
export default function HeroCard({ figureSize, hasEarbud, style, children }) {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.card, style]}>
      <View style={styles.text}>{children}</View>
      {!isLargeText && (
        <FigureIllustration
          size={figureSize}
          backgroundColor={colors.onHero}
          hasEarbud={hasEarbud}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  text: { flex: 1, gap: 2 },
}));
