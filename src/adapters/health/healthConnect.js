import {
  DeviceType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

const RECORD_TYPE = "MindfulnessSession";

const AVAILABILITY_BY_SDK_STATUS = {
  [SdkAvailabilityStatus.SDK_AVAILABLE]: "available",
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: "installRequired",
  [SdkAvailabilityStatus.SDK_UNAVAILABLE]: "unavailable",
};

function isWritePermission({ accessType, recordType }) {
  return accessType === "write" && recordType === RECORD_TYPE;
}

export function createHealthConnect() {
  return {
    provider: "healthConnect",
    installUrl: "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata",
    getAvailability: async () => AVAILABILITY_BY_SDK_STATUS[await getSdkStatus()],

    async canWrite() {
      await initialize();
      return (await getGrantedPermissions()).some(isWritePermission);
    },

    async requestWrite() {
      await initialize();
      const grants = await requestPermission([{ accessType: "write", recordType: RECORD_TYPE }]);
      return grants.some(isWritePermission);
    },

    async writeMindful(start, end, sessionId) {
      await initialize();
      try {
        await insertRecords([createRecord(start, end, sessionId)]);
        return true;
      } catch (error) {
        if (error.code === "PERMISSION_ERROR") return false;
        throw error;
      }
    },
  };
}

function createRecord(start, end, sessionId) {
  return {
    recordType: RECORD_TYPE,
    mindfulnessSessionType: MindfulnessSessionType.UNGUIDED,
    startTime: start.toISOString(),
    endTime: end.toISOString(),
    metadata: {
      clientRecordId: sessionId,
      clientRecordVersion: 1,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  };
}
