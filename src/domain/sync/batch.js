import { z } from "zod";

export const SYNC_FORMAT_VERSION = 1;
export const SYNCED_KINDS = ["calibrations", "sessions", "painEntries"];

/** In characters. CloudKit allows 1 MB a record. */
export const MAX_BATCH_LENGTH = 500_000;

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A partition is the records of one kind that are stored under one month. */
export const partitionSchema = z.object({ kind: z.enum(SYNCED_KINDS), month: monthSchema });

const batchSchema = partitionSchema
  .extend({ format: z.literal(SYNC_FORMAT_VERSION), records: z.array(z.unknown()) })
  .refine(({ kind, records }) => !isEditableKind(kind) || records.length === 1);

export function getPartitionName({ kind, month }) {
  return `${kind}/${month}`;
}

/** Each version of an editable record is a batch of its own, so that it can be deleted alone. */
export function isEditableKind(kind) {
  return kind === "painEntries";
}

/**
 * Splits the `records` of `partition` into batches, each as `{ text, records }`. A record that
 * exceeds MAX_BATCH_LENGTH by itself is left out, since it would block the queue for ever.
 */
export function encodeBatches(partition, records) {
  if (records.length === 0) return [];
  if (isEditableKind(partition.kind) && records.length > 1) {
    return records.flatMap((record) => encodeBatches(partition, [record]));
  }

  const text = JSON.stringify({ format: SYNC_FORMAT_VERSION, ...partition, records });
  if (text.length <= MAX_BATCH_LENGTH) return [{ text, records }];
  if (records.length === 1) return [];
  const middleIndex = Math.ceil(records.length / 2);
  const halves = [records.slice(0, middleIndex), records.slice(middleIndex)];
  return halves.flatMap((half) => encodeBatches(partition, half));
}

/**
 * Returns `{ status }`, which is "valid", "newerFormat" or "malformed". A valid batch also has
 * `kind`, `month` and `records`, which are not validated yet.
 */
export function decodeBatch(text) {
  if (text.length > MAX_BATCH_LENGTH) return { status: "malformed" };
  try {
    const batch = JSON.parse(text);
    if (batch.format > SYNC_FORMAT_VERSION) return { status: "newerFormat" };
    return { status: "valid", ...batchSchema.parse(batch) };
  } catch {
    return { status: "malformed" };
  }
}
