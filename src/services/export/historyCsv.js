import dayjs from "dayjs";
import Papa from "papaparse";

import { getHeldTallPercent } from "@/domain/dailyTotals";

const NEWLINE = "\r\n";
const COLUMNS = [
  "type",
  "date",
  "time",
  "end_time",
  "mode",
  "duration_sec",
  "held_tall_sec",
  "held_tall_percent",
  "drift_count",
  "longest_drift_sec",
  "end_reason",
  "pain_area",
  "pain_intensity",
  "note",
  "id",
];

// Papa Parse's own pattern misses a formula that contains a line break or follows a space.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Without the byte order mark, Excel does not read the file as UTF-8. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS]) + NEWLINE;

/** Returns one CSV line for each record, oldest first. */
export function formatCsvRows(sessions, painEntries) {
  const rows = [...sessions.map(createSessionRow), ...painEntries.map(createPainRow)];
  if (rows.length === 0) return "";
  rows.sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
  const options = {
    columns: COLUMNS,
    header: false,
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  };
  return Papa.unparse(rows, options) + NEWLINE;
}

function createSessionRow(session) {
  const heldTallPercent = getHeldTallPercent(session);
  return {
    type: "session",
    date: session.localDate,
    time: dayjs(session.startedAt).format(),
    end_time: dayjs(session.endedAt).format(),
    mode: session.mode,
    duration_sec: session.durationSec,
    held_tall_sec: session.heldTallSec,
    held_tall_percent: heldTallPercent === null ? null : Math.round(heldTallPercent),
    drift_count: session.driftCount,
    longest_drift_sec: session.longestDriftSec,
    end_reason: session.endReason,
    id: session.id,
  };
}

function createPainRow(entry) {
  return {
    type: "pain",
    date: entry.localDate,
    time: dayjs(entry.at).format(),
    pain_area: entry.area,
    pain_intensity: entry.intensity,
    note: entry.note,
    id: entry.id,
  };
}
