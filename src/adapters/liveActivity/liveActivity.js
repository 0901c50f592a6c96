import { Platform } from "react-native";

export function createLiveActivity() {
  return { isSupported: Platform.OS === "ios" };
}
