import { Platform } from "react-native";

/** Creates the live activity adapter. Its SwiftUI modules are evaluated only on iOS. */
export function createLiveActivity() {
  return Platform.OS === "ios"
    ? require("./activityKit").createActivityKit()
    : { isSupported: false };
}
