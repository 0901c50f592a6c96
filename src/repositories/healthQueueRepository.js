import { sessionSchema } from "./sessionRepository";

const KEY = "healthQueue";

const entrySchema = sessionSchema.pick({
  id: true,
  localDate: true,
  endedAt: true,
  heldTallSec: true,
});

/** Holds the sessions that still have to be written to the health store. */
export function createHealthQueueRepository({ recordStore }) {
  return { list: () => recordStore.read(KEY, entrySchema) };
}
