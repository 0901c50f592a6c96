/** @jest-environment <rootDir>/tests/support/TimeZoneEnvironment.js */
import { loadSampleHistory } from "../../dev/sampleHistory";
import { installFakeClock } from "../../tests/support/fakeClock";
import { createSessionOn, storeHistory } from "../../tests/support/historyRecords";
import { launchCalibratedApp, launchServices } from "../../tests/support/launchServices";
import { runSession } from "../../tests/support/sessionDriver";

const { setTimeZone } = globalThis;

installFakeClock();

/** Runs an upright session of 60 s that starts about 3 s after `instant`. */
async function recordSessionAt(instant) {
  const app = await launchCalibratedApp();
  jest.setSystemTime(new Date(instant));
  await runSession(app, 60);
  return app;
}

async function listActiveDays({ services }, lastDate) {
  const { days } = await services.insights.getSummary("twoWeeks", lastDate);
  return days.filter((day) => day.sessions.length > 0);
}

test("counts a session that spans midnight on the day it started", async () => {
  setTimeZone("America/New_York");

  const app = await recordSessionAt("2027-01-31T23:59:30-05:00");

  expect(await listActiveDays(app, "2027-02-01")).toMatchObject([
    { date: "2027-01-31", durationSec: 60 },
  ]);
});

test("counts a session that spans a skipped midnight at its measured length", async () => {
  setTimeZone("America/Santiago");

  const app = await recordSessionAt("2027-09-04T23:59:30-04:00");

  expect(await listActiveDays(app, "2027-09-05")).toMatchObject([
    { date: "2027-09-04", durationSec: 60 },
  ]);
});

test("keeps a session on its day after travel", async () => {
  setTimeZone("Asia/Tokyo");
  const app = await recordSessionAt("2027-01-10T08:00:00+09:00");

  setTimeZone("America/Los_Angeles");

  expect(await listActiveDays(app, "2027-01-11")).toMatchObject([{ date: "2027-01-10" }]);
});

test("compares with exactly the 14 days before the period", async () => {
  const app = await launchServices();
  const createSessions = (daysOfMonth, heldTallSec) =>
    daysOfMonth.map((day) => createSessionOn(`2026-12-${day}`, { heldTallSec }));
  await storeHistory(app, {
    sessions: [
      ...createSessions(["02"], 0),
      ...createSessions(["03", "04", "05", "06", "16"], 60),
      ...createSessions(["17", "18", "19", "20", "30"], 70),
    ],
  });

  const summary = await app.services.insights.getSummary("twoWeeks", "2026-12-30");

  expect(summary).toMatchObject({ averagePercent: 70, previousAveragePercent: 60 });
});

test.each([
  ["twoWeeks", "2026-12"],
  ["month", "2026-11"],
  ["year", "2025-01"],
])("%s reads only the months from %s to 2027-01", async (range, firstMonth) => {
  const app = await launchServices();
  await loadSampleHistory(app, 900);
  const getItem = jest.spyOn(app.adapters.storage, "getItem");

  await app.services.insights.getSummary(range, "2027-01-08");

  const months = getItem.mock.calls.map(([key]) => key.split("/").at(-1)).sort();
  expect([months[0], months.at(-1)]).toEqual([firstMonth, "2027-01"]);
});
