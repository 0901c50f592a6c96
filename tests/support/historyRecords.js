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
