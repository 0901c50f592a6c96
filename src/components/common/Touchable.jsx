import { Pressable, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/constants/sizes";

/** The base of everything that can be pressed: a full-size target with a pressed state. */
export default function Touchable({ role = "button", style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
