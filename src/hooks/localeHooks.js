import { getTextStyle } from "@/styles/typography";

import { useIsNarrow } from "./layoutHooks";
import { useServiceState } from "./useServices";

export function useFormatters() {
  return useServiceState("locale", (locale) => locale.formatters);
}

export function useIsRtl() {
  return useServiceState("locale", (locale) => locale.isRtl);
}

/** Returns the style that sets the layout direction of a root view. */
export function useDirectionStyle() {
  return { direction: useIsRtl() ? "rtl" : "ltr" };
}

/** Returns the style that mirrors a drawing in right-to-left. */
export function useMirrorStyle() {
  return useIsRtl() ? { transform: [{ scaleX: -1 }] } : undefined;
}

export function useTextStyle(presetName) {
  const language = useServiceState("locale", (locale) => locale.language);
  return getTextStyle(presetName, language, useIsNarrow());
}
