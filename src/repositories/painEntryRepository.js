import { z } from "zod";

import { getMonth } from "@/domain/localDate";
import { countCharacters, MAX_INTENSITY, MAX_NOTE_LENGTH, PAIN_AREAS } from "@/domain/painEntry";
import { monthSchema } from "@/domain/sync/batch";
import { getNextUpdatedAt, selectNewerVersions } from "@/domain/sync/versions";
import { groupBy } from "@/utils/collections";

import { createMonthlyCollection, listByDateRange } from "./storage/monthlyCollection";

const KIND = "painEntries";

const versionFields = {
  id: z.string().min(1),
  updatedAt: z.iso.datetime(),
  // A stored version without a device id was written on this phone.
  deviceId: z.string().min(1).optional(),
};

const entrySchema = z.object({
  ...versionFields,
  at: z.iso.datetime(),
  localDate: z.iso.date(),
  area: z.enum(PAIN_AREAS),
  intensity: z.int().min(0).max(MAX_INTENSITY),
  note: z
    .string()
    .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH)
    .optional(),
});
const tombstoneSchema = z.object({ ...versionFields, isDeleted: z.literal(true) });
const versionSchema = z.union([entrySchema, tombstoneSchema]);

const isEntry = (version) => !version.isDeleted;
const getEntryMonth = (entry) => getMonth(entry.localDate);
const omitDeviceId = ({ deviceId, ...entry }) => entry;

/**
 * An entry stays under its home month, that of its first date, so every edit or deletion is one
 * atomic write. When its date moves to another month, that month gets a link to the home month.
 */
export function createPainEntryRepository({ recordStore, events, lockHistory, syncQueue }) {
  const versions = createMonthlyCollection(recordStore, KIND, versionSchema);
  const links = createMonthlyCollection(
    recordStore,
    "painEntryLinks",
    z.object({ id: monthSchema }),
  );

  /** Returns the home months of all entries whose date has ever been in `month`. */
  async function listHomeMonths(month) {
    return [month, ...(await links.listByMonth(month)).map((link) => link.id)];
  }

  async function listByMonth(month) {
    const homeMonths = await listHomeMonths(month);
    return (await Promise.all(homeMonths.map(versions.listByMonth)))
      .flat()
      .filter((version) => isEntry(version) && getEntryMonth(version) === month)
      .map(omitDeviceId);
  }

  /** Returns `{ homeMonth, version }`, or null. `localDate` is any date that the entry has had. */
  async function findVersion({ id, localDate }) {
    for (const homeMonth of await listHomeMonths(getMonth(localDate))) {
      const version = await versions.find(homeMonth, id);
      if (version) return { homeMonth, version };
    }
    return null;
  }

  async function upsertVersions(homeMonth, newVersions) {
    // Links go first, so that a stored entry can always be found.
    for (const month of new Set(newVersions.filter(isEntry).map(getEntryMonth))) {
      if (month !== homeMonth) await links.upsert(month, { id: homeMonth });
    }
    await versions.upsert(homeMonth, ...newVersions);
  }

  async function replaceVersion(previousEntry, version) {
    await lockHistory(async () => {
      // Sync may have changed the entry since the caller read `previousEntry`.
      const stored = await findVersion(previousEntry);
      const homeMonth = stored?.homeMonth ?? getEntryMonth(previousEntry);
      const updatedAt = stored
        ? getNextUpdatedAt(version.updatedAt, stored.version)
        : version.updatedAt;
      await syncQueue.add(KIND, [homeMonth]);
      await upsertVersions(homeMonth, [{ ...version, updatedAt }]);
    });
    events.emit("historyChanged");
  }

  return {
    listByMonth,
    listByDateRange: (firstDate, lastDate) => listByDateRange(listByMonth, firstDate, lastDate),

    /** Returns the months that have or have had entries, oldest first. */
    async listMonths() {
      return [...new Set([...(await versions.listMonths()), ...(await links.listMonths())])].sort();
    },

    async find(reference) {
      const stored = await findVersion(reference);
      return stored && isEntry(stored.version) ? omitDeviceId(stored.version) : null;
    },

    /** `entry.updatedAt` is the current time. For an edit, `previousEntry` is what was edited. */
    save: (entry, previousEntry = entry) => replaceVersion(previousEntry, entry),

    /** Replaces `entry` with a tombstone. */
    remove: (entry, now = new Date().toISOString()) =>
      replaceVersion(entry, { id: entry.id, updatedAt: now, isDeleted: true }),

    /** Stores new `entries`. One that has since been edited or deleted is not replaced. */
    async saveMany(entries) {
      const entriesByMonth = groupBy(entries, getEntryMonth);
      await lockHistory(async () => {
        await syncQueue.add(KIND, [...entriesByMonth.keys()]);
        for (const [month, monthEntries] of entriesByMonth) {
          await upsertVersions(
            month,
            selectNewerVersions(monthEntries, await versions.listByMonth(month)),
          );
        }
      });
      events.emit("historyChanged");
    },

    replica: {
      schema: versionSchema.refine((version) => version.deviceId !== undefined),
      isInMonth: () => true,
      listMonths: versions.listMonths,
      listRecords: async (homeMonth, ownDeviceId) =>
        (await versions.listByMonth(homeMonth)).map((version) => ({
          deviceId: ownDeviceId,
          ...version,
        })),
      upsertRecords: upsertVersions,
    },
  };
}
