import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onPress` in place of Android's back action, unless `onPress` is null. */
export function useBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== "android" || !onPress) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
