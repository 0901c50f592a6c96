import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppState } from "./appState";
import { createBackgroundTask } from "./backgroundTask";
import { createBilling } from "./billing/billing";
import { createCallState } from "./callState";
import { createCloudSync } from "./cloudSync/cloudSync";
import { createCuePlayer } from "./cuePlayer";
import { createDateTimePicker } from "./dateTimePicker";
import { createDepthPose } from "./depthPose/depthPose";
import { createFileSharing } from "./fileSharing";
import { createHeadMotion } from "./headMotion";
import { createHealth } from "./health/health";
import { createKeepAwake } from "./keepAwake";
import { createLiveActivity } from "./liveActivity/liveActivity";
import { createSystem } from "./system";

/** Returns the real adapters for iOS and Android. */
export function createAdapters() {
  return {
    appState: createAppState(),
    backgroundTask: createBackgroundTask(),
    billing: createBilling(),
    callState: createCallState(),
    cloudSync: createCloudSync(),
    cuePlayer: createCuePlayer(),
    dateTimePicker: createDateTimePicker(),
    depthPose: createDepthPose(),
    fileSharing: createFileSharing(),
    headMotion: createHeadMotion(),
    health: createHealth(),
    keepAwake: createKeepAwake(),
    liveActivity: createLiveActivity(),
    storage: AsyncStorage,
    system: createSystem(),
  };
}
