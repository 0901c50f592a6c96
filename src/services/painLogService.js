import { createPainEntry, groupEntriesByDay } from "@/domain/painEntry";

export function createPainLogService({ repositories: { painEntries } }) {
  /**
   * Returns the `days` of the latest month that has entries, going no later than `lastMonth` if it
   * is given. `nextMonth` is the `lastMonth` of the following page, or null on the last page.
   */
  async function readPage(lastMonth) {
    const storedMonths = await painEntries.listMonths();
    const months = storedMonths.filter((month) => !lastMonth || month <= lastMonth);
    let days = [];
    // A stored month can turn out empty, when all its records were deleted or quarantined.
    while (days.length === 0 && months.length > 0) {
      days = groupEntriesByDay(await painEntries.listByMonth(months.pop()));
    }
    return { days, nextMonth: months.at(-1) ?? null };
  }

  return {
    readPage,
    findEntry: ({ id, localDate }) => painEntries.find({ id, localDate }),
    removeEntry: (entry) => painEntries.remove(entry),

    async findLastEntryDate() {
      const { days } = await readPage();
      return days[0]?.localDate ?? null;
    },

    /** Stores validated form `values` under `values.id`. An edit passes the `previousEntry`. */
    saveEntry(values, previousEntry) {
      const entry = createPainEntry(values, { previousEntry, nowMs: Date.now() });
      return painEntries.save(entry, previousEntry);
    },
  };
}
