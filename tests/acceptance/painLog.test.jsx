import { fireEvent, screen } from "expo-router/testing-library";

import { savePainEntry } from "../support/historyRecords";
import { listEntryLabels, openPainLog, WEDNESDAY } from "../support/painLogScreens";
import { advanceTime, applyChange, pressControl, renderCalibratedApp } from "../support/renderApp";

function swipeEntry() {
  fireEvent(screen.getByRole("button", { name: /^Neck/ }), "swipeableWillOpen");
}

test("opens from Today, which says when the last entry was", async () => {
  await renderCalibratedApp({ prepare: (app) => savePainEntry(app, WEDNESDAY) });
  await advanceTime(1);

  await pressControl("Pain log, Last entry: Wednesday");

  expect(screen).toHavePathname("/pain");
});

test("deletes an entry after a swipe and a confirmation", async () => {
  await openPainLog([WEDNESDAY]);

  swipeEntry();
  await pressControl("Delete");

  expect(screen.getByText("No entries yet.")).toBeOnTheScreen();
});

test("keeps the entry when a swipe's confirmation is cancelled", async () => {
  await openPainLog([WEDNESDAY]);

  swipeEntry();
  await pressControl("Cancel");

  expect(listEntryLabels()).toHaveLength(1);
});

test("lets a screen reader delete without a swipe", async () => {
  await openPainLog([WEDNESDAY]);

  fireEvent(screen.getByRole("button", { name: /^Neck/ }), "accessibilityAction");
  await pressControl("Delete");

  expect(screen.getByText("No entries yet.")).toBeOnTheScreen();
});

test("loads an earlier month only on reaching the end", async () => {
  await openPainLog([new Date(2026, 5, 1, 12), WEDNESDAY]);
  expect(screen.queryByText("1 Jun 2026")).toBeNull();

  fireEvent(screen.getByTestId("painEntryList"), "endReached");
  await advanceTime(0);

  expect(screen.getByText("1 Jun 2026")).toBeOnTheScreen();
});

test("shows an entry added to an earlier month after its end was reached", async () => {
  const app = await openPainLog([WEDNESDAY]);
  fireEvent(screen.getByTestId("painEntryList"), "endReached");

  await applyChange(() => savePainEntry(app, new Date(2026, 5, 1, 12)));
  await advanceTime(1);

  expect(screen.getByText("1 Jun 2026")).toBeOnTheScreen();
});

test("offers a retry when an earlier month cannot be read", async () => {
  const { adapters } = await openPainLog([new Date(2026, 5, 1, 12), WEDNESDAY]);
  adapters.storage.setUnreadable(true);
  fireEvent(screen.getByTestId("painEntryList"), "endReached");
  await advanceTime(1);
  adapters.storage.setUnreadable(false);

  await pressControl("Try again");

  expect(screen.getByText("1 Jun 2026")).toBeOnTheScreen();
});
