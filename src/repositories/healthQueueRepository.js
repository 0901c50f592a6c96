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
  const updateEntries = (transform) => recordStore.update(KEY, entrySchema, transform);
  const omitEntry = (entries, id) => entries.filter((entry) => entry.id !== id);

  return {
    list: () => recordStore.read(KEY, entrySchema),
    add: (session) =>
      updateEntries((entries) => [...omitEntry(entries, session.id), entrySchema.parse(session)]),
    remove: (id) => updateEntries((entries) => omitEntry(entries, id)),
    clear: () => recordStore.write(KEY, []),
  };
}
