import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import Banner from "@/components/common/Banner";
import Card from "@/components/common/Card";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import TextButton from "@/components/common/TextButton";
import { SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/layoutHooks";
import { useServices, useServiceState } from "@/hooks/useServices";

import BenefitList from "./BenefitList";
import LegalLinks from "./LegalLinks";
import OfferHero from "./OfferHero";
import PlanList, { PLAN_HEIGHT } from "./PlanList";
import PricesUnavailable from "./PricesUnavailable";
import PurchaseButton from "./PurchaseButton";
import PurchaseTerms from "./PurchaseTerms";

// Below this window height the plans precede the benefits, so that no price needs scrolling.
const COMPACT_WINDOW_HEIGHT = 700;

export default function OfferStep({ onPurchased }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { entitlement } = useServices();
  const {
    isPaid,
    productId: ownedId,
    operation,
    pendingProductId,
  } = useServiceState("entitlement");
  const [chosenProductId, setChosenProductId] = useState(null);
  // Prices and trial eligibility change, so each visit asks the store again.
  const query = useQuery({ queryKey: ["products"], queryFn: entitlement.getProducts, gcTime: 0 });

  const products = query.isSuccess ? query.data : [];
  const unownedProducts = products.filter(({ productId }) => productId !== ownedId);
  const selectedProduct =
    unownedProducts.find(({ productId }) => productId === chosenProductId) ?? unownedProducts[0];
  const selectedId = selectedProduct?.productId;

  async function purchaseSelectedProduct() {
    if (await entitlement.purchaseProduct(selectedId)) onPurchased();
  }

  const header = (
    <NavigationHeader isModal>
      <TextButton
        label={t(operation === "restore" ? "billing.restoring" : "billing.paywall.restore")}
        isDisabled={operation !== null || query.isError}
        onPress={entitlement.restorePurchases}
      />
    </NavigationHeader>
  );
  const terms = <PurchaseTerms product={selectedProduct} isSubscribed={ownedId !== null} />;
  const footer = (
    <>
      {pendingProductId && <Banner message={t("billing.pending")} />}
      <PurchaseButton
        product={selectedProduct}
        isLoading={query.isPending}
        operation={operation}
        onPress={purchaseSelectedProduct}
      />
      {!isLargeText && terms}
    </>
  );

  return (
    <ScreenLayout background="card" header={header} footer={footer} contentStyle={styles.content}>
      <OfferHero
        title={t(isPaid ? "billing.paywall.changeTitle" : "billing.paywall.title")}
        isCompact={isCompact}
      />
      {!isCompact && <BenefitList />}
      {ownedId && !isPaid && <Banner tone="warning" message={t("billing.unconfirmed")} />}
      {query.isPending && <Skeleton heights={[PLAN_HEIGHT, PLAN_HEIGHT, PLAN_HEIGHT]} />}
      {query.isError && <PricesUnavailable onRetry={() => query.refetch()} />}
      {query.isSuccess && (
        <PlanList
          products={products}
          selectedId={selectedId}
          ownedId={ownedId}
          isDisabled={operation !== null}
          onSelect={setChosenProductId}
        />
      )}
      {isLargeText && terms}
      {isCompact && (
        <Card isInset>
          <BenefitList />
        </Card>
      )}
      <LegalLinks />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingVertical: 0 } });
