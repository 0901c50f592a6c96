import { getDailyTotals } from "./dailyTotals";
import { createSessionOn } from "../../tests/support/historyRecords";

const DATE = "2027-01-08";

function getTotal(...sessionFields) {
  return getDailyTotals(
    [DATE],
    sessionFields.map((fields) => createSessionOn(DATE, fields)),
  )[0];
}

test("weights a day's sessions by their duration", () => {
  const total = getTotal({ durationSec: 300, heldTallSec: 300 }, { heldTallSec: 0 });

  expect(total).toMatchObject({ durationSec: 400, heldTallSec: 300, heldTallPercent: 75 });
});

test("gives a day without a session no percentage", () => {
  expect(getTotal().heldTallPercent).toBeNull();
});

test("gives a day of nothing but drift 0%", () => {
  expect(getTotal({ heldTallSec: 0 }).heldTallPercent).toBe(0);
});

test("leaves out a session of 10 s or less", () => {
  const total = getTotal({ durationSec: 10, heldTallSec: 0 }, { durationSec: 11, heldTallSec: 11 });

  expect(total).toMatchObject({ durationSec: 11, heldTallPercent: 100 });
});

test("ignores a session of another date", () => {
  expect(getTotal({ localDate: "2027-01-09" }).sessions).toEqual([]);
});

test("lists a day's sessions newest first", () => {
  const total = getTotal({ id: "morning" }, { id: "evening", startedAt: "2027-01-08T19:00:00Z" });

  expect(total.sessions.map((session) => session.id)).toEqual(["evening", "morning"]);
});
