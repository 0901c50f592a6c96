import { Platform } from "react-native";

import { createLiveActivity } from "./liveActivity";

jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn() }));
jest.mock("@expo/ui/swift-ui", () => {
  if (require("react-native").Platform.OS !== "ios") throw new Error("SwiftUI is not linked");
  return {};
});

test("is supported on iOS only, and evaluates no SwiftUI module elsewhere", () => {
  expect(createLiveActivity().isSupported).toBe(Platform.select({ ios: true, android: false }));
});
