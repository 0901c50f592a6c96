import { z } from "zod";

import { getMonth } from "@/domain/localDate";
import { countCharacters, MAX_INTENSITY, MAX_NOTE_LENGTH, PAIN_AREAS } from "@/domain/painEntry";
import { groupBy } from "@/utils/collections";

import { createMonthlyCollection } from "./storage/monthlyCollection";

export const painEntrySchema = z.object({
  id: z.string().min(1),
  at: z.iso.datetime(),
  localDate: z.iso.date(),
  area: z.enum(PAIN_AREAS),
  intensity: z.int().min(0).max(MAX_INTENSITY),
  note: z
    .string()
    .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH)
    .optional(),
  updatedAt: z.iso.datetime(),
});

export function createPainEntryRepository({ recordStore, events }) {
  const entries = createMonthlyCollection(recordStore, "painEntries", painEntrySchema);

  return {
    listMonths: entries.listMonths,
    listByMonth: entries.listByMonth,
    listByDateRange: entries.listByDateRange,
    find: ({ id, localDate }) => entries.find(getMonth(localDate), id),

    /** Stores `entry`. For an edit, `previousEntry` is the version that it replaces. */
    async save(entry, previousEntry = entry) {
      const month = getMonth(entry.localDate);
      const previousMonth = getMonth(previousEntry.localDate);
      await entries.upsert(month, entry);
      if (previousMonth !== month) await entries.remove(previousMonth, entry.id);
      events.emit("historyChanged");
    },

    async saveMany(newEntries) {
      for (const [month, monthEntries] of groupBy(newEntries, (entry) =>
        getMonth(entry.localDate),
      )) {
        await entries.upsert(month, ...monthEntries);
      }
      events.emit("historyChanged");
    },

    async remove(entry) {
      await entries.remove(getMonth(entry.localDate), entry.id);
      events.emit("historyChanged");
    },
  };
}
