import { Mutex } from "async-mutex";

const RETRY_INTERVAL_MS = 15_000;

/**
 * Writes to `storage` strictly in order. A failed write stays at the head of the queue and is
 * retried, so storage always holds a prefix of what was requested. Reads see queued values.
 */
export function createWriteQueue(storage, onFailureChange) {
  const flushMutex = new Mutex();
  let pendingWrites = [];
  let retryTimer = null;

  async function writePending() {
    clearTimeout(retryTimer);
    try {
      while (pendingWrites.length > 0) {
        const [nextWrite] = pendingWrites;
        const { key, value } = nextWrite;
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        pendingWrites = pendingWrites.filter((write) => write !== nextWrite);
      }
      onFailureChange(false);
      return true;
    } catch {
      retryTimer = setTimeout(flush, RETRY_INTERVAL_MS);
      onFailureChange(true);
      return false;
    }
  }

  /** Resolves to whether every queued write has reached storage. Never rejects. */
  function flush() {
    return flushMutex.runExclusive(writePending);
  }

  /** Queues `value` for `key`, or a removal if `value` is null, and attempts a flush. */
  function write(key, value) {
    // Only the last write can be replaced without reordering. That bounds repeated checkpoints.
    if (pendingWrites.at(-1)?.key === key) pendingWrites.pop();
    pendingWrites.push({ key, value });
    return flush();
  }

  async function read(key) {
    const pendingWrite = pendingWrites.findLast((write) => write.key === key);
    return pendingWrite ? pendingWrite.value : storage.getItem(key);
  }

  function listKeys() {
    return flushMutex.runExclusive(async () => {
      const keys = new Set(await storage.getAllKeys());
      for (const { key, value } of pendingWrites) {
        if (value === null) keys.delete(key);
        else keys.add(key);
      }
      return [...keys];
    });
  }

  /** Removes `keys` ahead of the queue, so that it works on a full disk. Rejects on failure. */
  async function removeNow(keys) {
    await flushMutex.runExclusive(async () => {
      if (keys.length > 0) await storage.multiRemove(keys);
      pendingWrites = pendingWrites.filter(({ key }) => !keys.includes(key));
    });
    await flush();
  }

  return { write, read, listKeys, flush, removeNow };
}
