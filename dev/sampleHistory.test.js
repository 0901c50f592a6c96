import { getSum } from "@/utils/statistics";

import { generateSampleHistory, HEAVY_USE, loadSampleHistory } from "./sampleHistory";
import { installFakeClock } from "../tests/support/fakeClock";
import { launchServices } from "../tests/support/launchServices";

const END_OF_DAY_MS = new Date(2027, 0, 8, 23, 59).getTime();

installFakeClock();

test("drift time and held-tall time add up to each session's duration", () => {
  const { sessions } = generateSampleHistory({ nowMs: END_OF_DAY_MS, dayCount: 28 });

  const remaindersSec = sessions.map(
    ({ session, driftEvents }) =>
      session.durationSec -
      session.heldTallSec -
      getSum(driftEvents.map((event) => event.durationSec)),
  );
  expect(new Set(remaindersSec)).toEqual(new Set([0]));
});

test("heavy use has 8 sessions, about 100 drifts and 2 pain entries a day", () => {
  const history = generateSampleHistory({
    nowMs: END_OF_DAY_MS,
    dayCount: 100,
    profile: HEAVY_USE,
  });

  expect(history.sessions).toHaveLength(800);
  expect(history.sessions.flatMap((record) => record.driftEvents).length / 100).toBeCloseTo(100, 0);
  expect(history.painEntries).toHaveLength(200);
});

test("four weeks have a blank day and a 0% day", async () => {
  const app = await launchServices();

  await loadSampleHistory(app, 28);

  const totals = await app.services.history.listDailyTotals("2027-01-08", 28);
  expect(totals.map((total) => total.heldTallPercent)).toEqual(expect.arrayContaining([null, 0]));
});

test("loading twice duplicates nothing", async () => {
  const app = await launchServices();
  await loadSampleHistory(app, 28);
  const firstSummary = await app.services.insights.getSummary("month", "2027-01-08");

  await loadSampleHistory(app, 28);

  expect(await app.services.insights.getSummary("month", "2027-01-08")).toEqual(firstSummary);
});
