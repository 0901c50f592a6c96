import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

export default function PageDots({ count, index }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t("steps.progress", { step: index + 1, total: count });

  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: count }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, marginBottom: SPACING.md },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    opacity: 0.45,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 24, opacity: 1, backgroundColor: colors.primary },
}));
