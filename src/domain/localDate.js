import dayjs from "dayjs";

// A local date is "YYYY-MM-DD" and a month is "YYYY-MM". Both sort as strings. dayjs keeps its
// default locale throughout the app, so these keys always have Latin digits.
const LOCAL_DATE_FORMAT = "YYYY-MM-DD";

/** Returns the date of `instant` in the phone's current time zone. */
export function getLocalDate(instant) {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

export function addDays(localDate, dayCount) {
  return dayjs(localDate).add(dayCount, "day").format(LOCAL_DATE_FORMAT);
}

/** Returns the `dayCount` dates that end with `lastDate`, oldest first. */
export function listDatesEndingOn(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

/** Returns every month from that of `firstDate` to that of `lastDate`, inclusive. */
export function listMonthsBetween(firstDate, lastDate) {
  const firstMonth = dayjs(firstDate).startOf("month");
  const lastMonth = dayjs(lastDate);
  const monthCount =
    (lastMonth.year() - firstMonth.year()) * 12 + lastMonth.month() - firstMonth.month() + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    firstMonth.add(index, "month").format("YYYY-MM"),
  );
}

export function getMsUntilMidnight(instant) {
  // The day is added first: where daylight saving skips midnight, today started at 01:00.
  return dayjs(instant).add(1, "day").startOf("day").diff(instant);
}
