import { z } from "zod";

import { MODES } from "@/domain/calibration";
import { getMonth } from "@/domain/localDate";
import { createDriftEvent, END_REASONS } from "@/domain/session/sessionRecord";
import { groupBy } from "@/utils/collections";

import { createMonthlyCollection } from "./storage/monthlyCollection";

const KIND = "sessions";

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

function encodeRecord({ session, driftEvents }) {
  return { ...session, drifts: driftEvents.map(encodeDriftEvent) };
}

const getSessionMonth = (session) => getMonth(session.localDate);

function decodeDriftEvents({ id, rows }) {
  return rows.map(([startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag], index) =>
    createDriftEvent(id, index, { startOffsetSec, durationSec, peakOffsetDeg, shouldersFlag }),
  );
}

export function createSessionRepository({ recordStore, events, lockHistory, syncQueue }) {
  const sessions = createMonthlyCollection(recordStore, KIND, sessionSchema);
  const driftRows = createMonthlyCollection(recordStore, "driftEvents", driftRowsSchema);

  /** Each of `records` is a session with its drift rows as `drifts`. */
  async function upsertRecords(month, records) {
    const newRows = records
      .filter(({ drifts }) => drifts.length > 0)
      .map(({ id, drifts }) => ({ id, rows: drifts }));
    // Drift events go first, so that a stored session always has them.
    if (newRows.length > 0) await driftRows.upsert(month, ...newRows);
    await sessions.upsert(month, ...records.map(({ drifts, ...session }) => session));
  }

  async function saveMany(records) {
    const recordsByMonth = groupBy(records.map(encodeRecord), getSessionMonth);
    await lockHistory(async () => {
      await syncQueue.add(KIND, [...recordsByMonth.keys()]);
      for (const [month, monthRecords] of recordsByMonth) await upsertRecords(month, monthRecords);
    });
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

    replica: {
      schema: sessionSchema.extend({ drifts: driftRowsSchema.shape.rows }),
      isInMonth: (record, month) => getSessionMonth(record) === month,
      listMonths: sessions.listMonths,
      async listRecords(month) {
        const rowsById = new Map(
          (await driftRows.listByMonth(month)).map(({ id, rows }) => [id, rows]),
        );
        return (await sessions.listByMonth(month)).map((session) => ({
          ...session,
          // The flag describes this phone's health store only.
          healthWritten: false,
          drifts: rowsById.get(session.id) ?? [],
        }));
      },
      upsertRecords,
    },
  };
}
