import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Pill from "@/components/common/Pill";
import Typography from "@/components/common/Typography";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/useLayoutScale";
import { useServiceState } from "@/hooks/useServices";

const FIGURE_SIZE = 112;
const MIN_WINDOW_WIDTH_FOR_FIGURE = 360;

export default function OfferHero() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);

  return (
    <View style={styles.hero}>
      <View style={styles.text}>
        <Pill icon="sparkles" label={t("billing.name")} />
        <Typography preset="title" role="heading">
          {t("billing.paywall.title")}
        </Typography>
      </View>
      {width >= MIN_WINDOW_WIDTH_FOR_FIGURE && !isLargeText && (
        <FigureIllustration size={FIGURE_SIZE} hasEarbud={isEarbudSupported} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.sm },
});
