import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Typography from "@/components/common/Typography";
import PlumbBobIcon from "@/components/icons/PlumbBobIcon";
import { SPACING } from "@/constants/sizes";
import { useColors } from "@/styles/theme";
import { getTextStyle } from "@/styles/typography";

export default function Wordmark() {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.wordmark}>
      <PlumbBobIcon size={28} color={colors.primary} />
      <Typography color="primary" allowFontScaling={false} style={styles.appName}>
        {t("common.appName")}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  appName: getTextStyle("title", "en"),
});
