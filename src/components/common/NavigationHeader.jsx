import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";
import { goBack } from "@/utils/navigation";

import RoundButton from "./RoundButton";
import Typography from "./Typography";

/** A back button, or a close button if `isModal`, then `title`, then `children` at the end. */
export default function NavigationHeader({ title, isModal = false, onBack = goBack, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <RoundButton
        icon={isModal ? "close" : "chevron-back"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={() => onBack()}
      />
      <View style={styles.text}>
        <View style={styles.title}>
          {title && (
            <Typography preset="heading" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </Typography>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
