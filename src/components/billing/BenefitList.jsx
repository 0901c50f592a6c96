import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/common/Icon";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useServices, useServiceState } from "@/hooks/useServices";

const BENEFIT_ICONS = {
  checkIns: "infinite",
  liveActivity: "phone-portrait-outline",
  insights: "stats-chart",
  export: "document-text-outline",
};

/** The paid features that work on this phone. */
export default function BenefitList() {
  const { t } = useTranslation();
  const { liveActivity } = useServices();
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);
  const hasLiveActivity = isEarbudSupported && liveActivity.isSupported;
  const benefits = Object.keys(BENEFIT_ICONS).filter(
    (benefit) => benefit !== "liveActivity" || hasLiveActivity,
  );

  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name={BENEFIT_ICONS[benefit]} color="primary" />
          <Typography>{t(`billing.benefits.${benefit}`)}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
