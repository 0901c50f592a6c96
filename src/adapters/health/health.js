import { Platform } from "react-native";

/** Creates the write-only health adapter. Each library is evaluated only on its own platform. */
export function createHealth() {
  return Platform.OS === "ios"
    ? require("./healthKit").createHealthKit()
    : require("./healthConnect").createHealthConnect();
}
