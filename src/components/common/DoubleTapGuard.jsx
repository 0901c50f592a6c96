import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { doubleTapStore } from "@/state/doubleTapGuard";

/** A transparent layer over its parent that takes the second tap of a double tap. */
export default function DoubleTapGuard() {
  const { isBlocking } = useStore(doubleTapStore);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
