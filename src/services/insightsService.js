import { getPeriod, RANGE_DAY_COUNTS, summarizePeriod } from "@/domain/insights";

export function createInsightsService({ repositories, history }) {
  return {
    /** Summarises the `range` that ends on `lastDate`. Reads only that period and the one before. */
    async getSummary(range, lastDate) {
      const period = getPeriod(range, lastDate);
      const dayCount = RANGE_DAY_COUNTS[range];
      const [dailyTotals, painEntries] = await Promise.all([
        history.listDailyTotals(lastDate, 2 * dayCount),
        repositories.painEntries.listByDateRange(period.firstDate, lastDate),
      ]);
      const previousTotals = dailyTotals.slice(0, dayCount);
      const totals = dailyTotals.slice(dayCount);
      return { range, ...period, ...summarizePeriod({ totals, previousTotals, painEntries }) };
    },
  };
}
