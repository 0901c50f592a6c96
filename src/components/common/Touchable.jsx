import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/sizes";
import { blockDoubleTap } from "@/state/doubleTapGuard";

/**
 * The base of everything that can be pressed: a full-size target with a pressed state. A button
 * blocks a double tap unless it `isRepeatable`.
 */
export default function Touchable({
  role = "button",
  isRepeatable = false,
  style,
  onPress,
  ...pressableProps
}) {
  function handlePress(event) {
    if (role === "button" && !isRepeatable) blockDoubleTap();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
