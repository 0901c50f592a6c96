import { getDailyTotals } from "@/domain/dailyTotals";
import { listDatesEndingOn } from "@/domain/localDate";

export function createHistoryService({ repositories }) {
  return {
    findSession: repositories.sessions.find,
    onChange: (listener) => repositories.on("historyChanged", listener),

    /** Stores `sessions`, each as `{ session, driftEvents }`, and `painEntries`. */
    async importRecords({ sessions, painEntries }) {
      await repositories.sessions.saveMany(sessions);
      await repositories.painEntries.saveMany(painEntries);
    },

    /** Returns the totals of the `dayCount` days that end with `lastDate`, oldest first. */
    async listDailyTotals(lastDate, dayCount) {
      const dates = listDatesEndingOn(lastDate, dayCount);
      return getDailyTotals(dates, await repositories.sessions.listByDateRange(dates[0], lastDate));
    },
  };
}
