import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";

/** Disabled until the store has priced a `product`. */
export default function PurchaseButton({ product, isLoading, operation, onPress }) {
  const { t } = useTranslation();
  const isPurchasing = operation === "purchase";

  function getLabelKey() {
    if (isPurchasing) return "billing.paywall.purchasing";
    if (isLoading) return "billing.paywall.loading";
    if (!product) return "billing.paywall.purchase";
    if (product.trialEligible) return "billing.paywall.startTrial";
    return `billing.products.${product.productId}.purchase`;
  }

  return (
    <Button
      label={t(getLabelKey())}
      isBusy={isPurchasing || isLoading}
      isDisabled={!product || operation === "restore"}
      onPress={onPress}
    />
  );
}
