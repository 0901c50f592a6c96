import { TEST_START_TIME } from "./fakeClock";
import { generateSampleHistory, HEAVY_USE } from "../../dev/sampleHistory";

export const PAIN_ENTRY = {
  id: "pain-1",
  at: "2027-01-08T08:00:00.000Z",
  localDate: "2027-01-08",
  area: "neck",
  intensity: 4,
  note: "Private note",
  updatedAt: "2027-01-08T08:00:00.000Z",
};

/** PAIN_ENTRY after an edit that moves it to the month before. */
export const MOVED_PAIN_ENTRY = {
  ...PAIN_ENTRY,
  at: "2026-12-30T08:00:00.000Z",
  localDate: "2026-12-30",
  updatedAt: "2027-01-08T08:30:00.000Z",
};

/** Returns `dayCount` whole days of 8 sessions and 2 pain entries, ending yesterday. */
export function generateHeavyHistory(dayCount) {
  const nowMs = new Date(TEST_START_TIME).setHours(0) - 1;
  return generateSampleHistory({ nowMs, dayCount, profile: HEAVY_USE });
}

/** Returns a session of 100 s on `localDate`, so that `heldTallSec` reads as a percentage. */
export function createSessionOn(localDate, fields) {
  const startedAt = fields?.startedAt ?? `${localDate}T08:00:00.000Z`;
  const endedAt = new Date(Date.parse(startedAt) + 100_000).toISOString();
  return {
    id: `session-${Date.parse(startedAt)}`,
    mode: "earbud",
    calibrationId: "calibration",
    startedAt,
    endedAt,
    localDate,
    durationSec: 100,
    heldTallSec: 80,
    driftCount: 2,
    longestDriftSec: 12,
    endReason: "user",
    healthWritten: false,
    updatedAt: endedAt,
    ...fields,
  };
}

export function createPainEntryOn(localDate, fields) {
  const at = fields?.at ?? `${localDate}T07:00:00.000Z`;
  const id = `pain-${Date.parse(at)}`;
  return { id, at, localDate, area: "neck", intensity: 4, updatedAt: at, ...fields };
}

export function storeHistory({ services }, { sessions = [], painEntries = [] }) {
  const records = sessions.map((session) => ({ session, driftEvents: [] }));
  return services.history.importRecords({ sessions: records, painEntries });
}

/** Stores a pain entry for the Date `date` through the service. `values` replace the defaults. */
export function savePainEntry({ services }, date, values) {
  const at = date.toISOString();
  return services.painLog.saveEntry({ id: at, at, area: "neck", intensity: 4, ...values });
}

/** Returns every record of the session or pain entry `repository`, ordered by id. */
export async function listAllRecords(repository) {
  const months = await repository.listMonths();
  const records = (await Promise.all(months.map(repository.listByMonth))).flat();
  return records.sort((first, second) => first.id.localeCompare(second.id));
}
