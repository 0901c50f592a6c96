const fs = require("node:fs");
const path = require("node:path");

const { version } = require("./package.json");
const { ios: usageStrings } = require("./src/i18n/locales/en/native.json");

// docs/native-configuration.md gives the reason for each permission, entitlement and plugin.

const BUNDLE_IDENTIFIER = "app.aplomb.posture";
const PRIMARY_COLOR = "#2563EB";
const LOCALES_DIRECTORY = "./src/i18n/locales";

const languages = fs
  .readdirSync(path.join(__dirname, LOCALES_DIRECTORY), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1", "1C8F.1"],
};

const ios = {
  bundleIdentifier: BUNDLE_IDENTIFIER,
  icon: {
    light: "./assets/images/icon.png",
    dark: "./assets/images/icon-dark.png",
    tinted: "./assets/images/icon-tinted.png",
  },
  config: { usesNonExemptEncryption: false },
  infoPlist: { ...usageStrings, UIBackgroundModes: ["audio"] },
  entitlements: {
    "com.apple.developer.icloud-container-identifiers": [`iCloud.${BUNDLE_IDENTIFIER}`],
    "com.apple.developer.icloud-services": ["CloudKit"],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android = {
  package: BUNDLE_IDENTIFIER,
  adaptiveIcon: {
    backgroundColor: PRIMARY_COLOR,
    foregroundImage: "./assets/images/adaptive-icon.png",
    monochromeImage: "./assets/images/monochrome-icon.png",
  },
  allowBackup: false,
  permissions: [
    "android.permission.BLUETOOTH_CONNECT",
    "android.permission.CAMERA",
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.VIBRATE",
    "android.permission.health.WRITE_MINDFULNESS",
    "com.android.vending.BILLING",
  ],
  blockedPermissions: [
    "android.permission.ACCESS_NOTIFICATION_POLICY",
    "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.READ_PHONE_STATE",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.RECORD_AUDIO",
    "android.permission.SCHEDULE_EXACT_ALARM",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ],
};

const plugins = [
  // The mod of the first plugin runs last, so these two see what expo-widgets adds.
  "./plugins/withoutPushEntitlement",
  ["./plugins/withWidgetLanguages", { languages }],
  "./plugins/withConnectedDeviceService",
  "./plugins/withoutDataExtraction",
  ["./plugins/withAccentColor", { lightColor: PRIMARY_COLOR, darkColor: "#7AA5FA" }],
  ["./plugins/withAsyncStorageSize", { sizeMb: 64 }],
  ["./plugins/withNotificationIcon", { image: "./assets/images/notification-icon.png" }],
  ["expo-router", { sitemap: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/images/splash.png",
      imageWidth: 120,
      backgroundColor: PRIMARY_COLOR,
      dark: { image: "./assets/images/splash-dark.png", backgroundColor: "#0B1120" },
    },
  ],
  ["expo-localization", { supportsRTL: true, supportedLocales: languages }],
  [
    "expo-audio",
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    "expo-widgets",
    {
      bundleIdentifier: `${BUNDLE_IDENTIFIER}.widgets`,
      groupIdentifier: `group.${BUNDLE_IDENTIFIER}`,
    },
  ],
  [
    "@kingstinct/react-native-healthkit",
    {
      background: false,
      NSHealthShareUsageDescription: usageStrings.NSHealthShareUsageDescription,
      NSHealthUpdateUsageDescription: usageStrings.NSHealthUpdateUsageDescription,
    },
  ],
  "react-native-health-connect",
  [
    "expo-build-properties",
    {
      android: {
        minSdkVersion: 26,
        // Gradle resolves this path from android/app.
        extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"],
      },
    },
  ],
];

module.exports = {
  name: "Aplomb",
  slug: "aplomb",
  scheme: "aplomb",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: PRIMARY_COLOR,
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    languages.map((language) => [language, `${LOCALES_DIRECTORY}/${language}/native.json`]),
  ),
  ios,
  android,
  plugins,
  experiments: { reactCompiler: true },
};
