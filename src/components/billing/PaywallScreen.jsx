import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { isSubscription } from "@/domain/entitlement";
import { useIsPaid, useServiceState } from "@/hooks/useServices";

import OfferStep from "./OfferStep";
import SuccessStep from "./SuccessStep";

/** The route parameter `feature` is what the user tapped. Without it, a subscriber changes plan. */
export default function PaywallScreen() {
  const { feature } = useLocalSearchParams();
  const isPaid = useIsPaid();
  const productId = useServiceState("entitlement", (state) => state.productId);
  const [wasSubscribed] = useState(isSubscription(productId));
  const [isPlanChange] = useState(wasSubscribed && isPaid && !feature);
  const [hasPurchased, setHasPurchased] = useState(false);

  if (wasSubscribed && productId === "lifetime") {
    return <SuccessStep feature={feature} outcome="upgraded" />;
  }
  if (isPlanChange && hasPurchased) return <SuccessStep outcome="changed" />;
  if (!isPlanChange && isPaid) return <SuccessStep feature={feature} outcome="unlocked" />;
  return <OfferStep onPurchased={() => setHasPurchased(true)} />;
}
