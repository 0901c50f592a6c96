const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "app.notifee.core.ForegroundService";

/** Replaces the `shortService` type of notifee's service, which Android 14 ends after 3 minutes. */
module.exports = function withConnectedDeviceService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE_NAME),
      {
        $: {
          "android:name": SERVICE_NAME,
          "android:exported": "false",
          "android:foregroundServiceType": "connectedDevice",
          "tools:replace": "android:foregroundServiceType",
        },
      },
    ];
    return modConfig;
  });
};
