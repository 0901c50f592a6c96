import dayjs from "dayjs";

import { groupBy } from "@/utils/collections";

import { getLocalDate } from "./localDate";

export const PAIN_AREAS = ["neck", "shoulders", "upperBack", "lowerBack", "other"];
export const MAX_INTENSITY = 10;
export const MAX_NOTE_LENGTH = 280;

const MAX_MILD_INTENSITY = 3;
const MAX_MODERATE_INTENSITY = 6;

/** Returns the length of `text` in Unicode code points. */
export function countCharacters(text) {
  return [...text].length;
}

export function getIntensityLevel(intensity) {
  if (intensity === 0) return "none";
  if (intensity <= MAX_MILD_INTENSITY) return "mild";
  return intensity <= MAX_MODERATE_INTENSITY ? "moderate" : "severe";
}

/**
 * Returns the record to store. An edit within the minute of `previousEntry` keeps its `at` and
 * `localDate`: pickers drop the seconds, and the phone may be in another time zone by now.
 */
export function createPainEntry({ id, at, area, intensity, note }, { previousEntry, nowMs }) {
  const isTimeUnchanged = previousEntry && dayjs(at).isSame(previousEntry.at, "minute");
  return {
    id,
    at: isTimeUnchanged ? previousEntry.at : at,
    localDate: isTimeUnchanged ? previousEntry.localDate : getLocalDate(at),
    area,
    intensity,
    ...(note && { note }),
    updatedAt: new Date(nowMs).toISOString(),
  };
}

/** Returns `{ localDate, entries }` for each day that has entries, newest first at both levels. */
export function groupEntriesByDay(entries) {
  const getSortKey = ({ localDate, at }) => localDate + at;
  const sortedEntries = [...entries].sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1));
  const entriesByDate = groupBy(sortedEntries, (entry) => entry.localDate);
  return Array.from(entriesByDate, ([localDate, dayEntries]) => ({
    localDate,
    entries: dayEntries,
  }));
}
