import {
  readAutolinking,
  readGeneratedConfiguration,
  readLibraryManifests,
} from "./readNativeConfiguration";

const { appConfig, ios, android } = readGeneratedConfiguration();

describe("iOS", () => {
  const { expoModules, libraries } = readAutolinking("ios");

  test("has exactly the usage strings that the app needs", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test("keeps the local network string that expo-dev-client removes from release builds", () => {
    expect(ios.infoPlist.NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
  });

  test("says in the mandatory health read string that nothing is read", () => {
    expect(ios.infoPlist.NSHealthShareUsageDescription).toContain("never reads");
  });

  test("has exactly the entitlements that the app needs", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.healthkit": true,
      "com.apple.developer.icloud-container-identifiers": ["iCloud.app.aplomb.posture"],
      "com.apple.developer.icloud-services": ["CloudKit"],
      "com.apple.security.application-groups": ["group.app.aplomb.posture"],
    });
  });

  test("has audio as its only background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("supports live activities", () => {
    expect(ios.infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test("declares no tracking and no collected data in the privacy manifest", () => {
    expect(appConfig.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(["billing", "cloud-kit", "expo-widgets", "head-motion"])(
    "links the %s module",
    (name) => {
      expect(expoModules.map(({ packageName }) => packageName)).toContain(name);
    },
  );

  test("does not link notifee", () => {
    expect(Object.keys(libraries)).not.toContain("@notifee/react-native");
  });
});

describe("Android", () => {
  const autolinking = readAutolinking("android");
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  /** Returns the permission names that remain after `tools:node="remove"` has been applied. */
  function mergePermissions(manifests) {
    const elements = manifests.flatMap((root) => [
      ...(root["uses-permission"] ?? []),
      ...(root["uses-permission-sdk-23"] ?? []),
    ]);
    const names = new Set(elements.map(({ $ }) => $["android:name"]));
    for (const { $ } of elements) {
      if ($["tools:node"] === "remove") names.delete($["android:name"]);
    }
    return [...names].sort();
  }

  test("has exactly the permissions that the app needs, those of libraries included", async () => {
    const libraryManifests = await readLibraryManifests(autolinking);

    expect(mergePermissions([manifest, ...libraryManifests])).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.BLUETOOTH_CONNECT",
      "android.permission.CAMERA",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
      "android.permission.health.WRITE_MINDFULNESS",
      "com.android.vending.BILLING",
    ]);
  });

  test("excludes app data from backup and device transfer", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("declares one service, which replaces notifee's type with connectedDevice", () => {
    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        "android:name": "app.notifee.core.ForegroundService",
        "android:exported": "false",
        "android:foregroundServiceType": "connectedDevice",
        "tools:replace": "android:foregroundServiceType",
      },
    ]);
  });

  test.each([
    ["AsyncStorage_db_size_in_MB", "64"],
    ["android.minSdkVersion", "26"],
  ])("sets the Gradle property %s to %s", (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: "property", key, value });
  });

  test.each([
    "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
    "android.intent.action.VIEW_PERMISSION_USAGE",
  ])("receives Health Connect's intent %s", (action) => {
    const actions = [...application.activity, ...application["activity-alias"]]
      .flatMap((activity) => activity["intent-filter"] ?? [])
      .flatMap((intentFilter) => intentFilter.action);

    expect(actions).toContainEqual({ $: { "android:name": action } });
  });

  test.each(["billing", "document-tree", "head-motion", "health-rationale"])(
    "links the %s module",
    (name) => {
      expect(autolinking.expoModules.map(({ packageName }) => packageName)).toContain(name);
    },
  );

  test("does not link expo-widgets, whose WorkManager classes duplicate notifee's", () => {
    expect(autolinking.expoModules.map(({ packageName }) => packageName)).not.toContain(
      "expo-widgets",
    );
  });
});
