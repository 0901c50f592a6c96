import { Platform } from "react-native";

import { createHealth } from "./health";

jest.mock("@kingstinct/react-native-healthkit", () => {
  if (require("react-native").Platform.OS !== "ios") throw new Error("HealthKit is not linked");
  return {};
});
jest.mock("react-native-health-connect", () => {
  if (require("react-native").Platform.OS === "ios") throw new Error("HealthConnect is not linked");
  return jest.requireActual("react-native-health-connect");
});

test("evaluates only the library of this platform", () => {
  const expectedProvider = Platform.select({ ios: "appleHealth", android: "healthConnect" });

  expect(createHealth().provider).toBe(expectedProvider);
});
