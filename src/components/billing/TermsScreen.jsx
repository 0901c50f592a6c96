import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import IconChip from "@/components/common/IconChip";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { OFFLINE_TRUST_DAYS } from "@/domain/entitlement";
import { useServices } from "@/hooks/useServices";

export default function TermsScreen() {
  const { t } = useTranslation();
  const storeKey = `billing.stores.${useServices().entitlement.storeId}`;

  return (
    <ScreenLayout header={<NavigationHeader isModal title={t("terms.title")} />}>
      <TermsSection name="wellness" icon="heart-outline" body={t("common.notMedical")} />
      <TermsSection name="tiers" icon="sparkles-outline" />
      <TermsSection name="payment" icon="card-outline" body={t(`${storeKey}.payment`)} />
      <TermsSection name="renewal" icon="repeat-outline" />
      <TermsSection name="trial" icon="gift-outline" />
      <TermsSection name="lifetime" icon="infinite-outline" />
      <TermsSection
        name="offline"
        icon="cloud-offline-outline"
        body={t("terms.offline.body", { count: OFFLINE_TRUST_DAYS })}
      />
      <TermsSection name="data" icon="shield-checkmark-outline" />
      <TermsSection name="license" icon="document-text-outline" body={t(`${storeKey}.license`)} />
    </ScreenLayout>
  );
}

function TermsSection({ name, icon, body }) {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.heading}>
        <IconChip icon={icon} />
        <Typography preset="label" role="heading">
          {t(`terms.${name}.title`)}
        </Typography>
      </View>
      <Typography color="textSecondary">{body ?? t(`terms.${name}.body`)}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
