import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { FREE_CHECK_INS_PER_DAY, FREE_LIMIT_SEC } from "@/domain/allowance";
import { useFormatters } from "@/hooks/localeHooks";
import { useServiceState } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

export default function AllowanceLine() {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const { checkInsUsed, canStart } = useServiceState("allowance");

  return (
    <Touchable
      accessibilityHint={t("today.allowanceHint")}
      style={styles.line}
      onPress={() => openPaywall("checkIns")}
    >
      <View style={styles.text}>
        <Typography preset="captionStrong">
          {t("today.allowance", {
            used: Math.min(checkInsUsed, FREE_CHECK_INS_PER_DAY),
            total: FREE_CHECK_INS_PER_DAY,
            limit: formatClock(FREE_LIMIT_SEC),
          })}
        </Typography>
        <Typography preset="caption" color={canStart ? "primary" : "textSecondary"}>
          {t(canStart ? "today.goUnlimited" : "today.resets")}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={14} color={canStart ? "primary" : "textSecondary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
