import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  requestPermission,
} from "react-native-health-connect";

import { createHealthConnect } from "./healthConnect";
import { createNativeError } from "../../../tests/support/createNativeModuleMock";

jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual("react-native-health-connect"),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const START = new Date("2027-01-08T09:00:00Z");
const END = new Date("2027-01-08T09:04:18Z");
const WRITE_PERMISSION = { accessType: "write", recordType: "MindfulnessSession" };

const health = createHealthConnect();
const writeSession = () => health.writeMindful(START, END, "session-1");

beforeEach(() => {
  jest.clearAllMocks();
  initialize.mockResolvedValue(true);
  insertRecords.mockResolvedValue(["record-1"]);
  requestPermission.mockResolvedValue([WRITE_PERMISSION]);
});

test.each([
  [1, "unavailable"],
  [2, "installRequired"],
  [3, "available"],
])("maps SDK status %i to %s", async (sdkStatus, availability) => {
  getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await health.getAvailability()).toBe(availability);
});

test("requests write access to mindfulness sessions and no read access", async () => {
  expect(await health.requestWrite()).toBe(true);

  expect(requestPermission.mock.calls).toEqual([[[WRITE_PERMISSION]]]);
});

test("resolves a request to false when nothing is granted", async () => {
  requestPermission.mockResolvedValue([]);

  expect(await health.requestWrite()).toBe(false);
});

test.each([
  [[WRITE_PERMISSION], true],
  [[], false],
])("with the grants %j, canWrite resolves to %s", async (grants, canWrite) => {
  getGrantedPermissions.mockResolvedValue(grants);

  expect(await health.canWrite()).toBe(canWrite);
});

test.each([
  ["canWrite", health.canWrite],
  ["requestWrite", health.requestWrite],
  ["writeMindful", writeSession],
])("%s rejects when the client cannot be initialised", async (_, callAdapter) => {
  initialize.mockRejectedValue(createNativeError("SERVICE_UNAVAILABLE"));

  await expect(callAdapter()).rejects.toThrow("SERVICE_UNAVAILABLE");
});

test("inserts a record whose client id is the session id", async () => {
  expect(await writeSession()).toBe(true);

  expect(insertRecords).toHaveBeenCalledWith([
    {
      recordType: "MindfulnessSession",
      mindfulnessSessionType: 5,
      startTime: "2027-01-08T09:00:00.000Z",
      endTime: "2027-01-08T09:04:18.000Z",
      metadata: {
        clientRecordId: "session-1",
        clientRecordVersion: 1,
        recordingMethod: 1,
        device: { type: 2 },
      },
    },
  ]);
});

test("resolves a write to false when access was revoked", async () => {
  insertRecords.mockRejectedValue(createNativeError("PERMISSION_ERROR"));

  expect(await writeSession()).toBe(false);
});

test("rejects a write that fails for another reason", async () => {
  insertRecords.mockRejectedValue(createNativeError("IO_EXCEPTION"));

  await expect(writeSession()).rejects.toThrow("IO_EXCEPTION");
});
