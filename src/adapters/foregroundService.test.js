import { AppRegistry, NativeModules, PermissionsAndroid, Platform } from "react-native";

import { createForegroundService } from "./foregroundService";

// Only notifee's native module is mocked, so its own validation of the options runs.
const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeModule;
jest.replaceProperty(Platform, "OS", "android");

const NOTIFICATION_TEXT = {
  title: "Check-in running",
  body: "Tap to open",
  channelName: "Check-ins",
};
const taskProviders = {};
jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((taskKey, taskProvider) => {
  taskProviders[taskKey] = taskProvider;
});

let service;

function setPermissionResults({ bluetooth = "granted", notifications = "granted" } = {}) {
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({
    "android.permission.BLUETOOTH_CONNECT": bluetooth,
    "android.permission.POST_NOTIFICATIONS": notifications,
  });
}

/** Runs the service's headless task as Android would, and returns its completion callback. */
function runHeadlessTask() {
  const onFinish = jest.fn();
  const runTask = taskProviders["app.notifee.foreground-service-headless-task"]();
  runTask({ notification: {} }).then(onFinish);
  return onFinish;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermissionResults();
  service = createForegroundService();
});

test("starts the service with an ongoing notification", async () => {
  await service.start(NOTIFICATION_TEXT);

  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: "Check-in running",
    body: "Tap to open",
    android: { channelId: "session", asForegroundService: true, ongoing: true },
  });
});

test("opens the app when the notification is pressed", async () => {
  await service.start(NOTIFICATION_TEXT);

  const [notification] = nativeModule.displayNotification.mock.lastCall;
  expect(notification.android.pressAction.launchActivity).toBe("default");
});

test("posts to a channel that neither sounds nor vibrates", async () => {
  await service.start(NOTIFICATION_TEXT);

  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: "session", name: "Check-ins", importance: 2, vibration: false }),
  );
});

test("starts without the notification permission", async () => {
  setPermissionResults({ notifications: "denied" });

  await service.start(NOTIFICATION_TEXT);

  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

test("does not start without the Bluetooth permission", async () => {
  setPermissionResults({ bluetooth: "never_ask_again" });

  await expect(service.start(NOTIFICATION_TEXT)).rejects.toThrow("BLUETOOTH_CONNECT");
  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test("keeps the headless task running until stop", async () => {
  await service.start(NOTIFICATION_TEXT);
  const onFinish = runHeadlessTask();
  await jest.runAllTimersAsync();
  expect(onFinish).not.toHaveBeenCalled();

  await service.stop();

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test("stops the native service", async () => {
  await service.start(NOTIFICATION_TEXT);

  await service.stop();

  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});
