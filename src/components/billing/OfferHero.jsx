import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Typography from "@/components/common/Typography";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/useLayoutScale";
import { useServiceState } from "@/hooks/useServices";
import { createThemedStyles, useColors } from "@/styles/theme";

const MAX_FIGURE_SIZE = 108;

export default function OfferHero({ title, isCompact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);
  const figureSize = Math.min(MAX_FIGURE_SIZE, height / 8);

  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <Typography preset="control" color="onHero">
          {t("billing.name")}
        </Typography>
        <Typography preset={isCompact ? "heading" : "title"} color="onHero" role="heading">
          {title}
        </Typography>
      </View>
      {!isLargeText && (
        <FigureIllustration
          size={figureSize}
          backgroundColor={colors.onHero}
          hasEarbud={isEarbudSupported}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
}));
