import {
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from "@kingstinct/react-native-healthkit";

import { createHealthKit } from "./healthKit";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
  saveCategorySample: jest.fn(),
}));

const START = new Date("2027-01-08T09:00:00Z");
const END = new Date("2027-01-08T09:04:18Z");
const health = createHealthKit();

beforeEach(() => {
  jest.clearAllMocks();
  authorizationStatusFor.mockReturnValue(2);
  saveCategorySample.mockResolvedValue({ uuid: "sample-1" });
});

test.each([
  [true, "available"],
  [false, "unavailable"],
])("maps isHealthDataAvailable %s to %s", async (isAvailable, availability) => {
  isHealthDataAvailable.mockReturnValue(isAvailable);

  expect(await health.getAvailability()).toBe(availability);
});

test("requests write access to mindful sessions and no read access", async () => {
  await health.requestWrite();

  expect(requestAuthorization.mock.calls).toEqual([
    [{ toShare: ["HKCategoryTypeIdentifierMindfulSession"] }],
  ]);
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])("a request that leaves authorization status %i resolves to %s", async (status, isGranted) => {
  authorizationStatusFor.mockReturnValue(status);

  expect(await health.requestWrite()).toBe(isGranted);
});

test("saves a mindful session whose sync identifier is the session id", async () => {
  expect(await health.writeMindful(START, END, "session-1")).toBe(true);

  expect(saveCategorySample).toHaveBeenCalledWith(
    "HKCategoryTypeIdentifierMindfulSession",
    0,
    START,
    END,
    { HKMetadataKeySyncIdentifier: "session-1", HKMetadataKeySyncVersion: 1 },
  );
});

test("resolves a write to false when access was revoked", async () => {
  authorizationStatusFor.mockReturnValue(1);

  expect(await health.writeMindful(START, END, "session-1")).toBe(false);
  expect(saveCategorySample).not.toHaveBeenCalled();
});

test("rejects a write that returns no sample", async () => {
  saveCategorySample.mockResolvedValue(undefined);

  await expect(health.writeMindful(START, END, "session-1")).rejects.toThrow("session-1");
});
