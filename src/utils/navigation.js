import { router } from "expo-router";

/** Goes back, or to Today when a deep link left no screen to go back to. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function getSummaryPath({ id, localDate }) {
  return `/summary/${localDate}/${id}`;
}

/** `feature` is what the user tapped: "checkIns", "month", "year" or "export". */
export function openPaywall(feature) {
  router.navigate({ pathname: "/paywall", params: { feature } });
}
