import { useEffect } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

// Bridges the 200 ms between two camera samples.
const FOLLOW_ANIMATION = { duration: 200, easing: Easing.linear };

/** Mirrors the head offset in `offsetStore` into a shared value, without rendering. */
export function useLiveOffset(offsetStore) {
  const offsetDeg = useSharedValue(offsetStore.getState());

  useEffect(
    () => offsetStore.subscribe((value) => offsetDeg.set(withTiming(value, FOLLOW_ANIMATION))),
    [offsetStore, offsetDeg],
  );

  return offsetDeg;
}
