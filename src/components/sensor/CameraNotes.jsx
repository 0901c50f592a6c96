import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Footnote from "@/components/common/Footnote";
import { SPACING } from "@/constants/sizes";

export default function CameraNotes() {
  const { t } = useTranslation();

  return (
    <View style={styles.notes}>
      <Footnote icon="eye-off-outline" text={t("sensor.cameraPrivacy")} />
      <Footnote icon="body-outline" text={t("sensor.lowerBack")} />
    </View>
  );
}

const styles = StyleSheet.create({ notes: { maxWidth: "100%", gap: SPACING.xs } });
