import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Typography from "@/components/common/Typography";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useIsLargeText, useIsNarrow } from "@/hooks/useLayoutScale";
import { useFormatters } from "@/hooks/useLocale";
import { useServiceState } from "@/hooks/useServices";
import { createThemedStyles, useColors } from "@/styles/theme";

export default function TodayHero({ total: { date, heldTallSec, sessions } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { formatDate, formatNumber } = useFormatters();
  const mode = useServiceState("settings", (settings) => settings.defaultMode);
  const isUnderOneMinute = heldTallSec > 0 && heldTallSec < 60;

  return (
    <View accessible style={styles.hero}>
      <View style={styles.text}>
        <Typography preset="caption" color="onHero">
          {formatDate(date, "full")}
        </Typography>
        <View style={styles.amount}>
          <Typography preset="figure" color="onHero">
            {formatNumber(isUnderOneMinute ? heldTallSec : heldTallSec / 60)}
          </Typography>
          <Typography preset="heading" color="onHero">
            {t(isUnderOneMinute ? "units.secondSymbol" : "units.minuteSymbol")}
          </Typography>
        </View>
        <Typography preset="label" color="onHero">
          {t("today.heldTall")}
        </Typography>
        <Typography preset="caption" color="onHero">
          {t("units.checkIns", { count: sessions.length })}
        </Typography>
      </View>
      {!isLargeText && (
        <FigureIllustration
          size={isNarrow ? 96 : 132}
          backgroundColor={colors.onHero}
          hasEarbud={mode === "earbud"}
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
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hero,
  },
  text: { flex: 1, gap: 2 },
  amount: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs },
}));
