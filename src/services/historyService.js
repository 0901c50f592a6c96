import { getDailyTotals } from "@/domain/dailyTotals";
import { listDatesEndingOn } from "@/domain/localDate";

export function createHistoryService({ repositories }) {
  return {
    findSession: repositories.sessions.find,
    onChange: (listener) => repositories.on("historyChanged", listener),

    /** Returns the totals of the `dayCount` days that end with `lastDate`, oldest first. */
    async listDailyTotals(lastDate, dayCount) {
      const dates = listDatesEndingOn(lastDate, dayCount);
      return getDailyTotals(dates, await repositories.sessions.listByDateRange(dates[0], lastDate));
    },
  };
}
