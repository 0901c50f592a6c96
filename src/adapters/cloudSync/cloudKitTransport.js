import { requireNativeModule } from "expo";
import { randomUUID } from "expo-crypto";

import { SyncError } from "@/domain/sync/syncError";

const MARKER_PREFIX = "marker-";
const RECORDS_PER_REQUEST = 100;
const MAX_REQUEST_LENGTH = 1_000_000;

// Raw values of CKError.Code.
const NETWORK_UNAVAILABLE = 3;
const NETWORK_FAILURE = 4;
const NOT_AUTHENTICATED = 9;
const UNKNOWN_ITEM = 11;
const CHANGE_TOKEN_EXPIRED = 21;
const QUOTA_EXCEEDED = 25;
const ZONE_NOT_FOUND = 26;
const USER_DELETED_ZONE = 28;
const ACCOUNT_TEMPORARILY_UNAVAILABLE = 36;

const SYNC_ERROR_CODES = {
  [NETWORK_UNAVAILABLE]: "offline",
  [NETWORK_FAILURE]: "offline",
  [NOT_AUTHENTICATED]: "notSignedIn",
  [ACCOUNT_TEMPORARILY_UNAVAILABLE]: "notSignedIn",
  [QUOTA_EXCEEDED]: "storageFull",
  [ZONE_NOT_FOUND]: "copyMissing",
  [USER_DELETED_ZONE]: "copyMissing",
};

/** Stores each batch as one record in the user's private CloudKit database. */
export function createCloudKitTransport() {
  const zone = requireNativeModule("CloudKitZone");

  async function checkAccount({ accountId }) {
    if (unwrapResult(await zone.getAccountId()) !== accountId) {
      throw new SyncError("accountChanged", "The iCloud account is not that of the connection");
    }
  }

  /** The marker reveals a zone that was deleted and then created again by another phone. */
  async function checkCopy(connection) {
    await checkAccount(connection);
    if (!unwrapResult(await zone.fetchRecord(connection.markerId), [UNKNOWN_ITEM])) {
      throw new SyncError("copyMissing", `The zone has no record "${connection.markerId}"`);
    }
  }

  return {
    provider: "iCloud",

    async connect() {
      const accountId = unwrapResult(await zone.getAccountId());
      const markerId = MARKER_PREFIX + randomUUID();
      unwrapResult(await zone.createZone());
      unwrapResult(await zone.saveRecords({ [markerId]: "{}" }));
      return { accountId, markerId, isLocalOnly: false };
    },

    async pull(since, connection) {
      await checkCopy(connection);
      const { records, token, moreComing } =
        unwrapResult(await zone.fetchChanges(since, RECORDS_PER_REQUEST), [CHANGE_TOKEN_EXPIRED]) ??
        unwrapResult(await zone.fetchChanges(null, RECORDS_PER_REQUEST));
      const batches = records.filter(({ id }) => !id.startsWith(MARKER_PREFIX));
      return { batches, cursor: token, hasMore: moreComing };
    },

    async push(texts, connection) {
      await checkCopy(connection);
      const batches = texts.map((text) => ({ id: randomUUID(), text }));
      for (const { textsById } of splitIntoRequests(batches)) {
        unwrapResult(await zone.saveRecords(textsById));
      }
      return batches.map(({ id }) => id);
    },

    async deleteBatches(ids, connection) {
      await checkAccount(connection);
      for (const id of ids) unwrapResult(await zone.deleteRecord(id), [UNKNOWN_ITEM]);
    },

    async deleteCloudCopy(connection) {
      await checkAccount(connection);
      unwrapResult(await zone.deleteZone(), [ZONE_NOT_FOUND, USER_DELETED_ZONE]);
    },
  };
}

/** Returns the value of a native result, or null for one of `ignoredCodes`. Else it throws. */
function unwrapResult({ value, errorCode, retryAfterSec }, ignoredCodes = []) {
  if (errorCode === undefined) return value;
  if (ignoredCodes.includes(errorCode)) return null;
  throw new SyncError(SYNC_ERROR_CODES[errorCode] ?? "failed", `CloudKit error code ${errorCode}`, {
    retryAfterMs: retryAfterSec * 1000,
  });
}

function splitIntoRequests(batches) {
  const requests = [];
  for (const { id, text } of batches) {
    let request = requests.at(-1);
    if (
      !request ||
      request.count === RECORDS_PER_REQUEST ||
      request.length + text.length > MAX_REQUEST_LENGTH
    ) {
      request = { textsById: {}, count: 0, length: 0 };
      requests.push(request);
    }
    request.textsById[id] = text;
    request.count += 1;
    request.length += text.length;
  }
  return requests;
}
