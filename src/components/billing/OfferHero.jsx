import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import HeroCard from "@/components/common/HeroCard";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useServiceState } from "@/hooks/useServices";

const MAX_FIGURE_SIZE = 108;

export default function OfferHero({ title, isCompact }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);
  const figureSize = Math.min(MAX_FIGURE_SIZE, height / 8);

  return (
    <HeroCard figureSize={figureSize} hasEarbud={isEarbudSupported} style={styles.hero}>
      <Typography preset="control" color="onHero">
        {t("billing.name")}
      </Typography>
      <Typography preset={isCompact ? "heading" : "title"} color="onHero" role="heading">
        {title}
      </Typography>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: SPACING.md } });
