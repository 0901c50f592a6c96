import { z } from "zod";

import { getPartitionName, isEditableKind } from "@/domain/sync/batch";

const PREFIX = "syncLedger/";

const entrySchema = z.object({
  id: z.string(),
  updatedAt: z.iso.datetime(),
  deviceId: z.string().optional(),
  batchId: z.string().optional(),
});

const getKey = (partition) => PREFIX + getPartitionName(partition);
const getEntryName = ({ id, updatedAt, batchId }) => batchId ?? `${id}/${updatedAt}`;

/** Lists, for each partition, the versions that the cloud copy is known to hold. */
export function createSyncLedgerRepository({ recordStore }) {
  const list = (partition) => recordStore.read(getKey(partition), entrySchema);

  return {
    list,

    /** Adds `batches`, each as `{ id, records }`, and returns all entries of `partition`. */
    async addBatches(partition, batches) {
      const entries = await list(partition);
      const entriesByName = new Map(entries.map((entry) => [getEntryName(entry), entry]));
      for (const batch of batches) {
        // Only a batch that can be deleted needs its id.
        const batchId = isEditableKind(partition.kind) ? batch.id : undefined;
        for (const { id, updatedAt, deviceId } of batch.records) {
          const entry = { id, updatedAt, deviceId, batchId };
          entriesByName.set(getEntryName(entry), entry);
        }
      }
      const allEntries = [...entriesByName.values()];
      if (allEntries.length > entries.length) {
        await recordStore.write(getKey(partition), allEntries);
      }
      return allEntries;
    },

    removeBatches: (partition, batchIds) =>
      recordStore.update(getKey(partition), entrySchema, (entries) =>
        entries.filter(({ batchId }) => !batchIds.includes(batchId)),
      ),

    async clear() {
      for (const name of await recordStore.listKeySuffixes(PREFIX)) {
        await recordStore.write(PREFIX + name, []);
      }
    },
  };
}
