import { createMemoryStorage } from "../../dev/fakeStorage";

/** "kill" stops the process before a write. "failure" rejects that one write. */
export const STORAGE_FAULTS = ["kill", "failure"];

/**
 * A storage over the Map `values` that injects one fault. After a kill no call settles, and
 * `createFaultyStorage(storage.values)` is what the next launch finds. Each key of a `multiRemove`
 * counts as a write, since that call is not atomic on iOS.
 */
export function createFaultyStorage(values = new Map()) {
  const storage = createMemoryStorage(values);
  let fault = null;
  let remainingWriteCount = Infinity;
  let hasFaulted = false;
  let isKilled = false;

  async function suspendIfKilled() {
    if (isKilled) await new Promise(() => {});
  }

  async function runRead(read) {
    await suspendIfKilled();
    return read();
  }

  async function runWrite(key, write) {
    const isFaulty = remainingWriteCount === 0;
    remainingWriteCount -= 1;
    hasFaulted ||= isFaulty;
    isKilled ||= isFaulty && fault === "kill";
    await suspendIfKilled();
    if (isFaulty) throw new Error(`Cannot write key "${key}": injected failure`);
    return write();
  }

  const removeItem = (key) => runWrite(key, () => storage.removeItem(key));

  return {
    getItem: (key) => runRead(() => storage.getItem(key)),
    getAllKeys: () => runRead(storage.getAllKeys),
    setItem: (key, value) => runWrite(key, () => storage.setItem(key, value)),
    removeItem,
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },

    values,
    hasFaulted: () => hasFaulted,
    kill() {
      isKilled = true;
    },

    /** Injects `nextFault`, one of STORAGE_FAULTS, after `writeIndex` more successful writes. */
    injectFault(nextFault, writeIndex) {
      fault = nextFault;
      remainingWriteCount = writeIndex;
      hasFaulted = false;
    },
  };
}

/**
 * Calls `runScenario(storage, injectFault)` with a new storage once for each write that follows the
 * scenario's call of `injectFault()`, with `fault` at that write, and once more without a fault.
 */
export async function runWithFaultAtEveryWrite(fault, runScenario) {
  for (let writeIndex = 0; ; writeIndex += 1) {
    const storage = createFaultyStorage();
    try {
      await runScenario(storage, () => storage.injectFault(fault, writeIndex));
    } catch (cause) {
      throw new Error(`The scenario failed with a ${fault} at write ${writeIndex}`, { cause });
    }
    jest.clearAllTimers();
    if (storage.hasFaulted()) continue;
    if (writeIndex === 0) throw new Error("The scenario wrote nothing after injectFault()");
    return;
  }
}
