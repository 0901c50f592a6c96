import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import Icon from "@/components/common/Icon";
import ListRow from "@/components/common/ListRow";
import RowGroup from "@/components/common/RowGroup";
import SectionTitle from "@/components/common/SectionTitle";
import { useServices, useServiceState } from "@/hooks/useServices";
import { useColors } from "@/styles/theme";

import PlanStatusRow from "./PlanStatusRow";

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const colors = useColors();
  const { entitlement } = useServices();
  const { productId, operation } = useServiceState("entitlement");
  const isRestoring = operation === "restore";
  const manageSummaryKey =
    productId === "lifetime"
      ? "billing.settings.manageLifetime"
      : `billing.stores.${entitlement.storeId}.manage`;

  return (
    <>
      <SectionTitle>{t("billing.name")}</SectionTitle>
      <RowGroup>
        <PlanStatusRow />
        {productId && (
          <ListRow
            role="link"
            icon="card-outline"
            title={t("billing.manage")}
            subtitle={t(manageSummaryKey)}
            accessory={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={entitlement.openSubscriptionSettings}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={t("billing.settings.restore")}
          subtitle={t(isRestoring ? "billing.restoring" : "billing.settings.restoreSummary")}
          accessory={isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />}
          aria-busy={isRestoring}
          disabled={operation !== null}
          onPress={entitlement.restorePurchases}
        />
      </RowGroup>
    </>
  );
}
