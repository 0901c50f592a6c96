import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useIsRtl } from "@/hooks/localeHooks";

/** Fades its content in on mount, from `offsetEnd` along the reading direction and `offsetY`. */
export default function EnterTransition({ offsetEnd = 0, offsetY = 0, style, ...viewProps }) {
  const offsetX = useIsRtl() ? -offsetEnd : offsetEnd;
  const remaining = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - remaining.get(),
    transform: [
      { translateX: offsetX * remaining.get() },
      { translateY: offsetY * remaining.get() },
    ],
  }));

  useEffect(() => {
    remaining.set(withTiming(0, { duration: 280, easing: Easing.out(Easing.cubic) }));
  }, [remaining]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
