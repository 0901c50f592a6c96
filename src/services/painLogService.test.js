import { installFakeClock } from "../../tests/support/fakeClock";
import { savePainEntry } from "../../tests/support/historyRecords";
import { launchServices } from "../../tests/support/launchServices";

installFakeClock();

const JANUARY = new Date(2027, 0, 5, 12);
const DECEMBER = new Date(2026, 11, 20, 12);
const MARCH_2017 = new Date(2017, 2, 1, 12);

async function launchWithEntries(dates) {
  const app = await launchServices();
  for (const date of dates) await savePainEntry(app, date);
  return { painLog: app.services.painLog, storage: app.adapters.storage };
}

const listDates = (page) => page.days.map((day) => day.localDate);

test("an empty log is one empty page", async () => {
  const { painLog } = await launchWithEntries([]);

  expect(await painLog.readPage()).toEqual({ days: [], nextMonth: null });
});

test("the first page reads only the latest month", async () => {
  const { painLog, storage } = await launchWithEntries([MARCH_2017, DECEMBER, JANUARY]);
  const getItem = jest.spyOn(storage, "getItem");

  await painLog.readPage();

  const readMonths = getItem.mock.calls.map(([key]) => key.split("/").at(-1));
  expect(new Set(readMonths)).toEqual(new Set(["2027-01"]));
});

test("the next page skips the months without entries", async () => {
  const { painLog } = await launchWithEntries([MARCH_2017, JANUARY]);
  const { nextMonth } = await painLog.readPage();

  expect(listDates(await painLog.readPage(nextMonth))).toEqual(["2017-03-01"]);
});

test("the oldest month has no next page", async () => {
  const { painLog } = await launchWithEntries([MARCH_2017, JANUARY]);

  expect((await painLog.readPage("2017-03")).nextMonth).toBeNull();
});

test("a month of unreadable records does not hide the earlier ones", async () => {
  const { painLog, storage } = await launchWithEntries([DECEMBER]);
  await storage.setItem("painEntries/2027-01", "{corrupt");

  expect(listDates(await painLog.readPage())).toEqual(["2026-12-20"]);
});

test("an entry moved to another month leaves no copy behind", async () => {
  const { painLog } = await launchWithEntries([JANUARY]);
  const [entry] = (await painLog.readPage()).days[0].entries;

  await painLog.saveEntry({ ...entry, at: DECEMBER.toISOString() }, entry);

  expect(await painLog.readPage()).toMatchObject({
    days: [{ localDate: "2026-12-20" }],
    nextMonth: null,
  });
});

test("the last entry is the latest by date, not the latest saved", async () => {
  const { painLog } = await launchWithEntries([JANUARY, DECEMBER]);

  expect(await painLog.findLastEntryDate()).toBe("2027-01-05");
});
