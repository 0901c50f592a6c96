import { getSum } from "@/utils/statistics";

import { isCheckIn } from "./allowance";

/** Returns the held-tall share from 0 to 100, or null when nothing was measured. */
export function getHeldTallPercent({ heldTallSec, durationSec }) {
  return durationSec > 0 ? (100 * heldTallSec) / durationSec : null;
}

/** Returns one total for each of `dates`, with that day's check-ins newest first. */
export function getDailyTotals(dates, sessions) {
  const checkInsByDate = new Map(dates.map((date) => [date, []]));
  for (const session of sessions.filter(isCheckIn)) {
    checkInsByDate.get(session.localDate)?.push(session);
  }
  return dates.map((date) => getDailyTotal(date, checkInsByDate.get(date)));
}

function getDailyTotal(date, sessions) {
  const heldTallSec = getSum(sessions.map((session) => session.heldTallSec));
  const durationSec = getSum(sessions.map((session) => session.durationSec));
  return {
    date,
    sessions: sessions.sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1)),
    heldTallSec,
    durationSec,
    driftCount: getSum(sessions.map((session) => session.driftCount)),
    heldTallPercent: getHeldTallPercent({ heldTallSec, durationSec }),
  };
}
