import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import HeroCard from "@/components/common/HeroCard";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useIsNarrow } from "@/hooks/layoutHooks";
import { useFormatters } from "@/hooks/localeHooks";
import { useServiceState } from "@/hooks/useServices";

export default function TodayHero({ total: { date, heldTallSec, sessions } }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { formatDate, formatNumber } = useFormatters();
  const mode = useServiceState("settings", (settings) => settings.defaultMode);
  const isUnderOneMinute = heldTallSec > 0 && heldTallSec < 60;

  return (
    <HeroCard figureSize={isNarrow ? 96 : 132} hasEarbud={mode === "earbud"}>
      <Typography preset="caption" color="onHero">
        {formatDate(date, "full")}
      </Typography>
      <View accessible style={styles.amount}>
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
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs },
});
