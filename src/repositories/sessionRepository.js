import { z } from "zod";

import { MODES } from "@/domain/calibration";
import { getMonth } from "@/domain/localDate";
import { createDriftEvent, END_REASONS } from "@/domain/session/sessionRecord";
import { groupBy } from "@/utils/collections";

import { createMonthlyCollection } from "./storage/monthlyCollection";

const countSchema = z.int().nonnegative();

export const sessionSchema = z.object({
  id: z.string().min(1),
  mode: z.enum(MODES),
  calibrationId: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  localDate: z.iso.date(),
  durationSec: countSchema,
  heldTallSec: countSchema,
  driftCount: countSchema,
  longestDriftSec: countSchema,
  endReason: z.enum(END_REASONS),
  healthWritten: z.boolean(),
  updatedAt: z.iso.datetime(),
});

/** One session's drifts, as rows of [startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag]. */
const driftRowsSchema = z.object({
  id: z.string().min(1),
  rows: z.array(z.tuple([countSchema, countSchema, z.number(), z.boolean()])),
});

function encodeDriftEvent({ startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag }) {
  return [startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag];
}

function decodeDriftEvents({ id, rows }) {
  return rows.map(([startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag], index) =>
    createDriftEvent(id, index, { startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag }),
  );
}

export function createSessionRepository({ recordStore, events }) {
  const sessions = createMonthlyCollection(recordStore, "sessions", sessionSchema);
  const driftRows = createMonthlyCollection(recordStore, "driftEvents", driftRowsSchema);

  async function saveMany(records) {
    for (const [month, monthRecords] of groupBy(records, ({ session }) =>
      getMonth(session.localDate),
    )) {
      // Drift events go first, so that a stored session always has them.
      await driftRows.upsert(
        month,
        ...monthRecords.map(({ session, driftEvents }) => ({
          id: session.id,
          rows: driftEvents.map(encodeDriftEvent),
        })),
      );
      await sessions.upsert(month, ...monthRecords.map(({ session }) => session));
    }
    events.emit("historyChanged");
  }

  return {
    listMonths: sessions.listMonths,
    listByMonth: sessions.listByMonth,
    listByDateRange: sessions.listByDateRange,

    save: (record) => saveMany([record]),
    saveMany,

    /** Returns `{ session, driftEvents }`, or null if there is no such session. */
    async find({ id, localDate }) {
      const month = getMonth(localDate);
      const session = await sessions.find(month, id);
      if (!session) return null;
      const storedRows = await driftRows.find(month, id);
      return { session, driftEvents: storedRows ? decodeDriftEvents(storedRows) : [] };
    },

    markHealthWritten: ({ id, localDate }) =>
      sessions.updateMonth(getMonth(localDate), (records) =>
        records.map((record) => (record.id === id ? { ...record, healthWritten: true } : record)),
      ),
  };
}
