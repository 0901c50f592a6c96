import { getBars, getPainDots } from "./insightsChart";

const createDays = (percents) => percents.map((heldTallPercent) => ({ heldTallPercent }));

test("leaves the slot of a blank day empty", () => {
  expect(getBars(createDays([100, null, 50]), 300)).toMatchObject([
    { dayIndex: 0, centerX: 50, height: 140 },
    { dayIndex: 2, centerX: 250, height: 70 },
  ]);
});

test("keeps a 0% day visible among 365 days", () => {
  const days = createDays([0, ...Array(364).fill(null)]);

  expect(getBars(days, 300)).toMatchObject([{ width: 4, height: 4 }]);
});

test("sizes a day's dot by its strongest pain entry", () => {
  const days = [{ painEntries: [{ intensity: 2 }, { intensity: 10 }] }, { painEntries: [] }];

  expect(getPainDots(days, 300)).toMatchObject([{ x: 75, radius: 7.5 }]);
});

test("draws a dot for an intensity of 0", () => {
  expect(getPainDots([{ painEntries: [{ intensity: 0 }] }], 300)).toMatchObject([{ radius: 3 }]);
});
