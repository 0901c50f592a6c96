import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import EmptyState from "@/components/common/EmptyState";
import IconChip from "@/components/common/IconChip";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export default function PricesUnavailable({ onRetry }) {
  const { t } = useTranslation();
  const title = t("billing.paywall.unavailable.title");
  useAnnouncement(title);

  return (
    <Card isInset>
      <EmptyState
        illustration={<IconChip icon="cloud-offline-outline" tone="warning" />}
        title={title}
        body={t("billing.paywall.unavailable.body")}
        action={{ icon: "refresh", label: t("common.tryAgain"), onPress: onRetry }}
      />
    </Card>
  );
}
