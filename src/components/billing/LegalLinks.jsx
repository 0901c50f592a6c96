import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import TextButton from "@/components/common/TextButton";
import { SPACING } from "@/constants/sizes";

export default function LegalLinks() {
  const { t } = useTranslation();

  return (
    <View style={styles.links}>
      {["terms", "privacy"].map((routeName) => (
        <TextButton
          key={routeName}
          role="link"
          preset="captionStrong"
          label={t(`billing.paywall.${routeName}`)}
          onPress={() => router.navigate(`/${routeName}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xxl,
    marginTop: "auto",
  },
});
