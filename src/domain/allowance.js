export const FREE_CHECK_INS_PER_DAY = 1;
export const FREE_LIMIT_SEC = 300;
export const MAX_UNCOUNTED_DURATION_SEC = 10;

/** Only a session longer than 10 s counts in the allowance, in Today and in Insights. */
export function isCheckIn({ durationSec }) {
  return durationSec > MAX_UNCOUNTED_DURATION_SEC;
}

export function getCheckInsUsed(dailyUsages, date) {
  return dailyUsages.find((usage) => usage.date === date)?.checkInsUsed ?? 0;
}

/**
 * Returns `dailyUsages` with one more check-in on `date`. The previous date is kept, because
 * westward travel can return to it.
 */
export function addCheckIn(dailyUsages, date) {
  const previousUsages = dailyUsages.filter((usage) => usage.date !== date).slice(-1);
  return [...previousUsages, { date, checkInsUsed: getCheckInsUsed(dailyUsages, date) + 1 }];
}
