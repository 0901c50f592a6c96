import { fireEvent, screen } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createFakeSystem } from "../../dev/fakeSystem";
import { createPainEntryOn, createSessionOn, storeHistory } from "../support/historyRecords";
import { applyChange, pressControl, renderCalibratedApp } from "../support/renderApp";

const THREE_DAYS = {
  sessions: [
    createSessionOn("2026-12-26", { heldTallSec: 0 }),
    createSessionOn("2027-01-04", { heldTallSec: 60 }),
    createSessionOn("2027-01-07", { heldTallSec: 90 }),
  ],
};

function renderInsights(history, { range = "twoWeeks", ...launchOptions } = {}) {
  return renderCalibratedApp({
    initialUrl: `/insights?range=${range}`,
    prepare: (app) => storeHistory(app, history),
    ...launchOptions,
  });
}

/** Drags to `x` on a chart that is 280 wide, so that each of 14 days takes 20. */
async function dragOverChart(x) {
  fireEvent(screen.getByTestId("chartPlot"), "layout", { nativeEvent: { layout: { width: 280 } } });
  await applyChange(() => {});
  await applyChange(() =>
    fireGestureHandler(getByGestureTestId("chartDrag"), [{ x: 140 }, { x: 140 }, { x }, { x }]),
  );
}

test("check 7: sessions on 3 of 14 days leave 11 empty slots and no change figure", async () => {
  await renderCalibratedApp({ prepare: (app) => storeHistory(app, THREE_DAYS) });

  await pressControl("Insights", "tab");

  expect(screen.getAllByRole("img", { name: /, No check-in$/ })).toHaveLength(11);
  expect(screen.getAllByRole("img", { name: /% held tall$/ })).toHaveLength(3);
  expect(screen.getByText("Not enough history yet")).toBeOnTheScreen();
});

test.each([
  [76, "You’re holding tall more of the time", "6 points"],
  [65, "You’re drifting more than before", "5 points"],
  [70, "You’re holding steady", "No change"],
])("%i%% after 70%% reads “%s”", async (heldTallSec, headline, change) => {
  const sessions = [1, 2, 3, 4, 5].flatMap((day) => [
    createSessionOn(`2026-12-2${day}`, { heldTallSec: 70 }),
    createSessionOn(`2027-01-0${day}`, { heldTallSec }),
  ]);

  await renderInsights({ sessions });

  expect(screen.getByRole("heading", { name: headline })).toBeOnTheScreen();
  expect(screen.getByText(change)).toBeOnTheScreen();
});

test("an empty period leads to Today", async () => {
  await renderInsights({});

  await pressControl("Go to Today");

  expect(screen).toHavePathname("/");
});

test("a day with only a pain entry is charted and listed", async () => {
  await renderInsights({ painEntries: [createPainEntryOn("2027-01-05", { note: "Long drive" })] });

  expect(screen.getByLabelText("Tuesday 5 January, No check-in, 1 pain entry")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Long drive/ })).toBeOnTheScreen();
});

test("a drag selects the day under the finger", async () => {
  await renderInsights(THREE_DAYS);

  await dragOverChart(190);

  expect(screen.getByRole("heading", { name: "Monday 4 January" })).toBeOnTheScreen();
  expect(screen.getByText("60% held tall · 2 drifts")).toBeOnTheScreen();
});

test("in right-to-left, a drag past the right edge selects the first day", async () => {
  const system = createFakeSystem({ languageTags: ["ar"], uses24HourClock: true });
  await renderInsights(THREE_DAYS, { adapters: { system } });

  await dragOverChart(320);

  expect(screen.getByRole("heading", { name: /٢٦ ديسمبر/ })).toBeOnTheScreen();
});

test("the arrow buttons step to a neighbouring day", async () => {
  await renderInsights(THREE_DAYS);

  await pressControl("Previous day");

  expect(screen.getByRole("heading", { name: "Wednesday 6 January" })).toBeOnTheScreen();
});

test("a check-in of the selected day opens its Summary", async () => {
  await renderInsights({ sessions: [createSessionOn("2027-01-04", { id: "monday" })] });

  await pressControl(/2 drifts, 80%/);

  expect(screen).toHavePathname("/summary/2027-01-04/monday");
});

test.each([
  ["decrement", "Wednesday 6 January, No check-in"],
  ["previousMonth", "Tuesday 8 December, No check-in"],
])("the screen reader action %s moves through Year", async (actionName, text) => {
  await renderInsights(THREE_DAYS, { range: "year", isPaid: true });
  const chart = screen.getByLabelText("Held-tall percentage by day");

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } });

  expect(chart).toHaveAccessibilityValue({ text });
});

test("a deep link to Year gives a free user two weeks", async () => {
  await renderInsights(THREE_DAYS, { range: "year" });

  expect(screen.getByRole("radio", { name: "2W" })).toBeChecked();
  expect(screen.getByText("26 Dec – 8 Jan")).toBeOnTheScreen();
});

test("a lapse falls back from Month to two weeks", async () => {
  const { adapters } = await renderInsights(THREE_DAYS, { range: "month", isPaid: true });
  expect(screen.getByText("10 Dec – 8 Jan")).toBeOnTheScreen();

  await applyChange(adapters.billing.revokeProduct);

  expect(screen.getByText("26 Dec – 8 Jan")).toBeOnTheScreen();
});

test("a check-in saved while another tab is open shows on return", async () => {
  const app = await renderInsights(THREE_DAYS);
  await pressControl("Today", "tab");
  await applyChange(() => storeHistory(app, { sessions: [createSessionOn("2027-01-08")] }));

  await pressControl("Insights", "tab");

  expect(screen.getByLabelText("Friday 8 January, 80% held tall")).toBeOnTheScreen();
});

test("a failed read can be retried", async () => {
  const { adapters } = await renderCalibratedApp();
  adapters.storage.setUnreadable(true);
  await pressControl("Insights", "tab");
  adapters.storage.setUnreadable(false);

  await pressControl("Try again");

  expect(screen.getByText("No check-ins in this period")).toBeOnTheScreen();
});
