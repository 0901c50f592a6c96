import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { getLocalDate } from "@/domain/localDate";
import { useFormatters } from "@/hooks/localeHooks";
import { useServiceState, useToday } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

/** Shows the current plan and leads to the other plans, unless the plan is lifetime. */
export default function PlanStatusRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { isPaid, productId, expiresAt, pendingProductId } = useServiceState("entitlement");

  function describeStatus() {
    if (pendingProductId) return t("billing.pending");
    if (!productId) return t("billing.settings.upgrade");
    if (!isPaid) return t("billing.unconfirmed");
    if (productId === "lifetime") return t("billing.settings.lifetime");
    const expiryDate = expiresAt && getLocalDate(Date.parse(expiresAt));
    // Google Play gives no date, and in a grace period the App Store's date has passed.
    if (!expiryDate || expiryDate < today) return t("billing.settings.active");
    return t("billing.settings.activeUntil", { date: formatDate(expiryDate, "shortWithYear") });
  }

  return (
    <ListRow
      icon={isPaid ? "sparkles" : "sparkles-outline"}
      tone={productId && !isPaid ? "warning" : "info"}
      title={t(productId ? `billing.products.${productId}.plan` : "billing.settings.free")}
      subtitle={describeStatus()}
      onPress={productId === "lifetime" ? undefined : () => openPaywall()}
    />
  );
}
