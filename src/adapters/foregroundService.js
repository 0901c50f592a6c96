import { PermissionsAndroid } from "react-native";

const CHANNEL_ID = "session";
const NOTIFICATION_ID = "session";

/** Creates the Android foreground service, whose headless task keeps JavaScript timers running. */
export function createForegroundService() {
  // notifee is linked on Android only, and evaluating it without its native module throws.
  const { default: notifee, AndroidImportance } = require("@notifee/react-native");
  let headlessTask;
  let finishHeadlessTask;

  notifee.registerForegroundService(() => headlessTask);
  // notifee warns without a handler. A press only opens the app, so there is nothing to handle.
  notifee.onBackgroundEvent(async () => {});

  async function requestPermissions() {
    const { BLUETOOTH_CONNECT, POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
    const results = await PermissionsAndroid.requestMultiple([
      BLUETOOTH_CONNECT,
      POST_NOTIFICATIONS,
    ]);
    // The service runs without POST_NOTIFICATIONS, but crashes the app without BLUETOOTH_CONNECT.
    if (results[BLUETOOTH_CONNECT] !== PermissionsAndroid.RESULTS.GRANTED) {
      throw new Error("A connectedDevice foreground service needs BLUETOOTH_CONNECT.");
    }
  }

  async function start({ title, body, channelName }) {
    await requestPermissions();
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    });
    headlessTask = new Promise((resolve) => {
      finishHeadlessTask = resolve;
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        asForegroundService: true,
        ongoing: true,
        smallIcon: "notification_icon",
        pressAction: { id: "default" },
      },
    });
  }

  async function stop() {
    finishHeadlessTask();
    await notifee.stopForegroundService();
  }

  return { start, stop };
}
