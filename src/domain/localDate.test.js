/** @jest-environment <rootDir>/tests/support/TimeZoneEnvironment.js */
import {
  addDays,
  getLocalDate,
  getMsUntilMidnight,
  listDatesEndingOn,
  listMonthsBetween,
} from "./localDate";

const { setTimeZone } = globalThis;
const HOUR_MS = 3_600_000;

test.each([
  ["America/Los_Angeles", "2027-01-08"],
  ["Pacific/Auckland", "2027-01-09"],
])("dates an instant in the current time zone: %s", (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDate("2027-01-08T20:00:00Z")).toBe(expectedDate);
});

test.each([
  ["Europe/Berlin", ["2027-03-27", "2027-03-28", "2027-03-29"]],
  ["Europe/Berlin", ["2027-10-30", "2027-10-31", "2027-11-01"]],
  ["America/Santiago", ["2027-04-03", "2027-04-04", "2027-04-05"]],
  ["America/Santiago", ["2027-09-03", "2027-09-04", "2027-09-05"]],
  ["America/Santiago", ["2027-09-04", "2027-09-05", "2027-09-06"]],
])("lists each date once across a clock change: %s, %j", (timeZone, expectedDates) => {
  setTimeZone(timeZone);

  expect(listDatesEndingOn(expectedDates.at(-1), 3)).toEqual(expectedDates);
});

test.each([
  ["a 23-hour day", "Europe/Berlin", "2027-03-28T00:00:00+01:00", 23],
  ["a 25-hour day", "Europe/Berlin", "2027-10-31T00:00:00+02:00", 25],
  ["the day before a skipped midnight", "America/Santiago", "2027-09-04T22:00:00-04:00", 2],
  ["the day that starts at 01:00", "America/Santiago", "2027-09-05T01:00:00-03:00", 23],
  ["the day whose last hour repeats", "America/Santiago", "2027-04-03T22:00:00-03:00", 3],
])("measures the time until midnight on %s", (_, timeZone, instant, expectedHours) => {
  setTimeZone(timeZone);

  expect(getMsUntilMidnight(instant) / HOUR_MS).toBe(expectedHours);
});

test("counts a leap day", () => {
  expect(addDays("2028-03-01", -1)).toBe("2028-02-29");
});

test("lists the months of a range across a new year", () => {
  expect(listMonthsBetween("2026-12-31", "2027-02-01")).toEqual(["2026-12", "2027-01", "2027-02"]);
});
