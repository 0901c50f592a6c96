import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Path, Svg } from "react-native-svg";

import { useMirrorStyle } from "@/hooks/localeHooks";
import { useColors } from "@/styles/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const FILL_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };

/** A ring that animates to `progress`, from 0 to 1, around its `children`. */
export default function ProgressRing({
  size,
  strokeWidth,
  progress,
  trackColor = "primaryTint",
  animation = FILL_ANIMATION,
  children,
}) {
  const colors = useColors();
  const mirrorStyle = useMirrorStyle();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const halfTurn = `a${radius} ${radius} 0 0 1 0`;

  const shownProgress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));

  useEffect(() => {
    shownProgress.set(withTiming(progress, animation));
  }, [shownProgress, progress, animation]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, mirrorStyle]}>
        <Svg width={size} height={size} fill="none" strokeWidth={strokeWidth}>
          <Circle cx={center} cy={center} r={radius} stroke={colors[trackColor]} />
          {progress > 0 && (
            <AnimatedPath
              d={`M${center} ${center - radius}${halfTurn} ${2 * radius}${halfTurn} ${-2 * radius}`}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });
