import { Platform } from "react-native";

import { createCloudKitTransport } from "./cloudKitTransport";
import { createDirectoryTransport } from "./directoryTransport";

/** Returns the phone's `cloudSync` adapter. docs/sync.md describes the interface. */
export function createCloudSync() {
  return Platform.OS === "ios" ? createCloudKitTransport() : createDirectoryTransport();
}
