import { getDailyTotals } from "./dailyTotals";
import { getAllowedRange, getPeriod, summarizePeriod } from "./insights";
import { listDatesEndingOn } from "./localDate";
import { createPainEntryOn, createSessionOn } from "../../tests/support/historyRecords";

const DATES = listDatesEndingOn("2027-01-14", 14);

/** Returns 14 daily totals, of which the first `activeDayCount` have `heldTallPercent`. */
function createTotals(activeDayCount, heldTallPercent = 80) {
  const fields = { durationSec: 1000, heldTallSec: heldTallPercent * 10 };
  const sessions = DATES.slice(0, activeDayCount).map((date) => createSessionOn(date, fields));
  return getDailyTotals(DATES, sessions);
}

function summarizeTotals(totals, previousTotals = [], painEntries = []) {
  return summarizePeriod({ totals, previousTotals, painEntries });
}

test("averages the days with a check-in, each with the same weight", () => {
  const totals = getDailyTotals(DATES, [
    createSessionOn("2027-01-02", { durationSec: 3000, heldTallSec: 2700 }),
    createSessionOn("2027-01-09", { durationSec: 100, heldTallSec: 0 }),
  ]);

  expect(summarizeTotals(totals).averagePercent).toBe(45);
});

test("adds up the period's totals", () => {
  expect(summarizeTotals(createTotals(3))).toMatchObject({
    activeDayCount: 3,
    heldTallSec: 2400,
    driftCount: 6,
  });
});

test("has no average without a check-in", () => {
  expect(summarizeTotals(createTotals(0), createTotals(14))).toMatchObject({
    averagePercent: null,
    trend: "noData",
  });
});

test.each([
  [4, 5],
  [5, 4],
])("has no change with %i active days against %i", (dayCount, previousDayCount) => {
  const summary = summarizeTotals(createTotals(dayCount), createTotals(previousDayCount));

  expect(summary).toMatchObject({ changePoints: null, trend: "unknown" });
});

test.each([
  [72, 70, 2, "better"],
  [68, 70, -2, "worse"],
  [70.4, 69.6, 0, "steady"],
  [70.5, 70.4, 1, "steady"],
  [69, 70, -1, "steady"],
  [0, 40, -40, "worse"],
  [40, 0, 40, "better"],
])("reads %d%% after %d%% as %i points, %s", (percent, previousPercent, changePoints, trend) => {
  const summary = summarizeTotals(createTotals(5, percent), createTotals(5, previousPercent));

  expect(summary).toMatchObject({ changePoints, trend });
});

test("puts a pain entry on its day, even without a check-in", () => {
  const entry = createPainEntryOn("2027-01-03");

  const { days } = summarizeTotals(createTotals(0), [], [entry]);

  expect(days[2]).toMatchObject({ date: "2027-01-03", painEntries: [entry] });
});

test.each([
  ["twoWeeks", "2026-12-26"],
  ["month", "2026-12-10"],
  ["year", "2026-01-09"],
])("starts the %s that ends on 2027-01-08 on %s", (range, expectedDate) => {
  expect(getPeriod(range, "2027-01-08").firstDate).toBe(expectedDate);
});

test.each([
  ["year", true, "year"],
  ["year", false, "twoWeeks"],
  ["month", false, "twoWeeks"],
  ["decade", true, "twoWeeks"],
  [undefined, true, "twoWeeks"],
])("resolves the range %s with isPaid=%s to %s", (range, isPaid, expectedRange) => {
  expect(getAllowedRange(range, isPaid)).toBe(expectedRange);
});
