import { getMean, getSum } from "@/utils/statistics";

import { addDays } from "./localDate";
import { groupEntriesByDay } from "./painEntry";

export const RANGE_DAY_COUNTS = { twoWeeks: 14, month: 30, year: 365 };
export const RANGES = Object.keys(RANGE_DAY_COUNTS);
const FREE_RANGE = "twoWeeks";
export const MIN_ACTIVE_DAYS_TO_COMPARE = 5;

// Rounding the two averages can by itself produce a change of 1 point.
const MIN_TREND_POINTS = 2;

/** Returns `requestedRange`, which may come from a link, if it is valid and unlocked. */
export function getAllowedRange(requestedRange, isPaid) {
  return isPaid && RANGES.includes(requestedRange) ? requestedRange : FREE_RANGE;
}

export function getPeriod(range, lastDate) {
  return { firstDate: addDays(lastDate, 1 - RANGE_DAY_COUNTS[range]), lastDate };
}

export function hasRecords(day) {
  return day.sessions.length > 0 || day.painEntries.length > 0;
}

/**
 * Summarises a period from its daily `totals`. Averages are whole percentages, and `changePoints`
 * is their difference, so the figures and the trend always agree. An unknown figure is null.
 */
export function summarizePeriod({ totals, previousTotals, painEntries }) {
  const percents = listHeldTallPercents(totals);
  const previousPercents = listHeldTallPercents(previousTotals);
  const isComparable =
    Math.min(percents.length, previousPercents.length) >= MIN_ACTIVE_DAYS_TO_COMPARE;
  const averagePercent = percents.length > 0 ? Math.round(getMean(percents)) : null;
  const previousAveragePercent = isComparable ? Math.round(getMean(previousPercents)) : null;
  const changePoints = isComparable ? averagePercent - previousAveragePercent : null;

  return {
    days: addPainEntries(totals, painEntries),
    averagePercent,
    previousAveragePercent,
    changePoints,
    trend: averagePercent === null ? "noData" : getTrend(changePoints),
    activeDayCount: percents.length,
    heldTallSec: getSum(totals.map((total) => total.heldTallSec)),
    driftCount: getSum(totals.map((total) => total.driftCount)),
  };
}

function listHeldTallPercents(totals) {
  return totals.map((total) => total.heldTallPercent).filter((percent) => percent !== null);
}

function getTrend(changePoints) {
  if (changePoints === null) return "unknown";
  if (Math.abs(changePoints) < MIN_TREND_POINTS) return "steady";
  return changePoints > 0 ? "better" : "worse";
}

/** Returns each of `totals` with that day's `painEntries`, newest first. */
function addPainEntries(totals, painEntries) {
  const entriesByDate = new Map(
    groupEntriesByDay(painEntries).map(({ localDate, entries }) => [localDate, entries]),
  );
  return totals.map((total) => ({ ...total, painEntries: entriesByDate.get(total.date) ?? [] }));
}
