import { getPartitionName, partitionSchema } from "@/domain/sync/batch";

const KEY = "syncQueue";

/**
 * Lists the partitions that may differ from the cloud copy. A partition is added before it is
 * changed, both under the history lock, so that a kill cannot leave a change unqueued. The queue
 * ignores additions while it is closed, which is while sync is off.
 */
export function createSyncQueueRepository({ recordStore, events }) {
  const partitionsByName = new Map();
  let isOpen = false;

  const list = () => [...partitionsByName.values()];
  const writePartitions = () => recordStore.write(KEY, list());

  function setPartitions(partitions) {
    for (const partition of partitions) {
      partitionsByName.set(getPartitionName(partition), partition);
    }
  }

  return {
    list,

    async open() {
      setPartitions(await recordStore.read(KEY, partitionSchema));
      isOpen = true;
    },

    /** Empties and closes the queue. */
    async clear() {
      isOpen = false;
      partitionsByName.clear();
      await writePartitions();
    },

    async add(kind, months) {
      if (!isOpen) return;
      const previousSize = partitionsByName.size;
      setPartitions(months.map((month) => ({ kind, month })));
      if (partitionsByName.size > previousSize) await writePartitions();
      events.emit("syncQueued");
    },

    /** Removes `partition`, a result of `list`, unless it has been added again since. */
    async remove(partition) {
      const name = getPartitionName(partition);
      if (partitionsByName.get(name) !== partition) return;
      partitionsByName.delete(name);
      await writePartitions();
    },
  };
}
