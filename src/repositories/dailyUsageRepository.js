import { z } from "zod";

export const DAILY_USAGE_KEY = "dailyUsage";

const dailyUsageSchema = z.object({ date: z.iso.date(), checkInsUsed: z.int().nonnegative() });

export function createDailyUsageRepository({ recordStore }) {
  return {
    list: () => recordStore.read(DAILY_USAGE_KEY, dailyUsageSchema),
    write: (dailyUsages) => recordStore.write(DAILY_USAGE_KEY, dailyUsages),
  };
}
