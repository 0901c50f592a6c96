import { useTranslation } from "react-i18next";

import Typography from "@/components/common/Typography";

/** States what `product` costs, when it is charged and whether it renews. */
export default function PurchaseTerms({ product, isSubscribed }) {
  const { t } = useTranslation();

  function getTermsKey() {
    if (!product) return "billing.paywall.noCharge";
    const prefix = `billing.products.${product.productId}`;
    if (isSubscribed) return `${prefix}.changeTerms`;
    return product.trialEligible ? `${prefix}.trialTerms` : `${prefix}.terms`;
  }

  return (
    <Typography preset="caption" color="textSecondary" isCentered testID="verbatim">
      {t(getTermsKey(), { price: product?.price, count: product?.trialDays })}
    </Typography>
  );
}
