import { z } from "zod";

import { sessionSchema } from "./sessionRepository";

const CHECKPOINT_PREFIX = "checkpoints/";
const CHUNK_PREFIX = "checkpointDrifts/";
const DRIFTS_PER_CHUNK = 16;

const driftSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  peakOffsetDeg: z.number(),
  shouldersFlag: z.boolean(),
});

const checkpointSchema = sessionSchema
  .pick({
    id: true,
    mode: true,
    calibrationId: true,
    startedAt: true,
    localDate: true,
    endReason: true,
  })
  .extend({
    elapsedMs: z.number().nonnegative(),
    spanMs: z.number().nonnegative(),
    chunkCount: z.int().nonnegative(),
    recentDrifts: z.array(driftSchema),
  });

/**
 * Holds the progress of sessions that are not saved yet. Older drifts go into chunks that are
 * written once, so a checkpoint costs the same in hour 8 as in minute 5.
 */
export function createCheckpointRepository({ recordStore }) {
  const chunkCountsById = new Map();

  const getChunkKey = (id, index) => `${CHUNK_PREFIX}${id}/${index}`;

  function write(checkpoint, { closedDrifts, openDrift }) {
    const chunkCount = Math.floor(closedDrifts.length / DRIFTS_PER_CHUNK);
    for (let index = chunkCountsById.get(checkpoint.id) ?? 0; index < chunkCount; index += 1) {
      const chunk = closedDrifts.slice(index * DRIFTS_PER_CHUNK, (index + 1) * DRIFTS_PER_CHUNK);
      recordStore.write(getChunkKey(checkpoint.id, index), chunk);
    }
    chunkCountsById.set(checkpoint.id, chunkCount);

    const recentDrifts = closedDrifts.slice(chunkCount * DRIFTS_PER_CHUNK);
    if (openDrift) recentDrifts.push(openDrift);
    return recordStore.write(CHECKPOINT_PREFIX + checkpoint.id, [
      { ...checkpoint, chunkCount, recentDrifts },
    ]);
  }

  /** Returns `{ checkpoint, drifts }`, or null if the checkpoint is unreadable. */
  async function find(id) {
    const [checkpoint] = await recordStore.read(CHECKPOINT_PREFIX + id, checkpointSchema);
    if (!checkpoint) return null;
    const chunks = await Promise.all(
      Array.from({ length: checkpoint.chunkCount }, (_, index) =>
        recordStore.read(getChunkKey(id, index), driftSchema),
      ),
    );
    return { checkpoint, drifts: [...chunks.flat(), ...checkpoint.recentDrifts] };
  }

  const listIds = () => recordStore.listKeySuffixes(CHECKPOINT_PREFIX);

  /** Removes the checkpoint, then every chunk that no checkpoint refers to. */
  async function remove(id) {
    chunkCountsById.delete(id);
    await recordStore.write(CHECKPOINT_PREFIX + id, []);
    const chunkNames = await recordStore.listKeySuffixes(CHUNK_PREFIX);
    const remainingIds = await listIds();
    for (const chunkName of chunkNames) {
      const [ownerId] = chunkName.split("/");
      if (!remainingIds.includes(ownerId)) await recordStore.write(CHUNK_PREFIX + chunkName, []);
    }
  }

  return { write, find, listIds, remove };
}
