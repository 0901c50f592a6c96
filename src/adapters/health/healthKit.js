import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from "@kingstinct/react-native-healthkit";

const MINDFUL_SESSION = "HKCategoryTypeIdentifierMindfulSession";
/** `HKCategoryValue.notApplicable`, the only value that a mindful session accepts. */
const NOT_APPLICABLE = 0;

export function createHealthKit() {
  async function canWrite() {
    return authorizationStatusFor(MINDFUL_SESSION) === AuthorizationStatus.sharingAuthorized;
  }

  return {
    provider: "appleHealth",
    getAvailability: async () => (isHealthDataAvailable() ? "available" : "unavailable"),
    canWrite,

    async requestWrite() {
      // This resolves to true on a denial too.
      await requestAuthorization({ toShare: [MINDFUL_SESSION] });
      return canWrite();
    },

    async writeMindful(start, end, sessionId) {
      if (!(await canWrite())) return false;
      // The keys reach HealthKit unchanged. It does not deduplicate on `HKSyncIdentifier`, the name
      // in the library's generated types.
      const metadata = { HKMetadataKeySyncIdentifier: sessionId, HKMetadataKeySyncVersion: 1 };
      const sample = await saveCategorySample(
        MINDFUL_SESSION,
        NOT_APPLICABLE,
        start,
        end,
        metadata,
      );
      if (!sample) throw new Error(`HealthKit saved no sample for session ${sessionId}`);
      return true;
    },
  };
}
