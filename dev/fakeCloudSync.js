import { SyncError } from "@/domain/sync/syncError";

const PAGE_SIZE = 100;

/** An in-memory cloud. Fakes that share one behave as the phones of one user. */
export function createFakeCloud() {
  return { markerIds: new Set(), textsById: new Map(), nextSequence: 1 };
}

/** A `cloudSync` adapter over `cloud`. A batch's id is its sequence number, and so is the cursor. */
export function createFakeCloudSync({ cloud = createFakeCloud(), provider = "iCloud" } = {}) {
  let errorCode = null;
  let delayMs = 0;
  let isLocalOnly = false;

  async function sendRequest() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (errorCode) {
      throw new SyncError(errorCode, `The fake cloud is set to fail with "${errorCode}"`);
    }
  }

  async function openCopy({ markerId }) {
    await sendRequest();
    if (!cloud.markerIds.has(markerId)) {
      throw new SyncError("copyMissing", `The fake cloud has no marker "${markerId}"`);
    }
  }

  function addBatch(text) {
    const id = String(cloud.nextSequence);
    cloud.nextSequence += 1;
    cloud.textsById.set(id, text);
    return id;
  }

  function clearCloud() {
    cloud.markerIds.clear();
    cloud.textsById.clear();
  }

  return {
    provider,
    async connect() {
      await sendRequest();
      const markerId = Math.random().toString(36).slice(2);
      cloud.markerIds.add(markerId);
      return { markerId, isLocalOnly };
    },
    async push(texts, connection) {
      await openCopy(connection);
      return texts.map(addBatch);
    },
    async pull(since, connection) {
      await openCopy(connection);
      const newIds = [...cloud.textsById.keys()].filter((id) => Number(id) > Number(since));
      const pageIds = newIds.slice(0, PAGE_SIZE);
      return {
        batches: pageIds.map((id) => ({ id, text: cloud.textsById.get(id) })),
        cursor: pageIds.at(-1) ?? since ?? "0",
        hasMore: newIds.length > PAGE_SIZE,
      };
    },
    async deleteBatches(ids, connection) {
      await openCopy(connection);
      for (const id of ids) cloud.textsById.delete(id);
    },
    async deleteCloudCopy() {
      await sendRequest();
      clearCloud();
    },

    addBatch,
    clearCloud,
    listTexts: () => [...cloud.textsById.values()],
    /** Makes every call reject with a SyncError of `code`, or succeed if it is null. */
    setErrorCode(code) {
      errorCode = code;
    },
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    /** Applies to the next `connect()`. */
    setLocalOnly(nextIsLocalOnly) {
      isLocalOnly = nextIsLocalOnly;
    },
  };
}
