import { createFakeAppState } from "./fakeAppState";
import { createFakeBackgroundTask } from "./fakeBackgroundTask";
import { createFakeBilling } from "./fakeBilling";
import { createFakeCallState } from "./fakeCallState";
import { createFakeCloudSync } from "./fakeCloudSync";
import { createFakeCuePlayer } from "./fakeCuePlayer";
import { createFakeDateTimePicker } from "./fakeDateTimePicker";
import { createFakeDepthPose } from "./fakeDepthPose";
import { createFakeFileSharing } from "./fakeFileSharing";
import { createFakeHeadMotion } from "./fakeHeadMotion";
import { createFakeHealth } from "./fakeHealth";
import { createFakeKeepAwake } from "./fakeKeepAwake";
import { createFakeLiveActivity } from "./fakeLiveActivity";
import { createFakeStorage } from "./fakeStorage";
import { createFakeSystem } from "./fakeSystem";

/** Returns a fake for every adapter that `overrides` does not give. They all run in plain Node. */
export function createFakeAdapters(overrides) {
  const headMotion = createFakeHeadMotion();
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    callState: createFakeCallState(),
    cloudSync: createFakeCloudSync(),
    cuePlayer: createFakeCuePlayer(),
    dateTimePicker: createFakeDateTimePicker(),
    depthPose: createFakeDepthPose({ getPitchDeg: headMotion.getPitchDeg }),
    fileSharing: createFakeFileSharing(),
    headMotion,
    health: createFakeHealth(),
    keepAwake: createFakeKeepAwake(),
    liveActivity: createFakeLiveActivity(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
    ...overrides,
  };
}
