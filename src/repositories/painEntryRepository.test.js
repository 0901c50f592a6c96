import { createRepositories } from "./createRepositories";
import { createMemoryStorage } from "../../dev/fakeStorage";
import { listAllRecords, MOVED_PAIN_ENTRY, PAIN_ENTRY } from "../../tests/support/historyRecords";

const SLOW_CLOCK_TIME = "2020-01-01T00:00:00.000Z";

let storedValues;
let painEntries;
beforeEach(async () => {
  storedValues = new Map();
  ({ painEntries } = createRepositories(createMemoryStorage(storedValues)));
  await painEntries.save(PAIN_ENTRY);
});

test("makes an edit later than the stored version when the clock is slow", async () => {
  await painEntries.save({ ...PAIN_ENTRY, intensity: 5, updatedAt: SLOW_CLOCK_TIME }, PAIN_ENTRY);

  expect((await painEntries.find(PAIN_ENTRY)).updatedAt).toBe("2027-01-08T08:00:00.001Z");
});

test("lists a moved entry under its new month only", async () => {
  await painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

  expect(await painEntries.listByMonth("2026-12")).toEqual([MOVED_PAIN_ENTRY]);
  expect(await painEntries.listByMonth("2027-01")).toEqual([]);
});

test("lists a moved entry once in a range that spans both months", async () => {
  await painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

  expect(await painEntries.listByDateRange("2026-12-26", "2027-01-08")).toEqual([MOVED_PAIN_ENTRY]);
});

test("finds a moved entry by its earlier date", async () => {
  await painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

  expect(await painEntries.find(PAIN_ENTRY)).toEqual(MOVED_PAIN_ENTRY);
});

test("replaces an entry that was moved after the caller read it", async () => {
  await painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

  await painEntries.save({ ...PAIN_ENTRY, intensity: 9 }, PAIN_ENTRY);

  expect(await listAllRecords(painEntries)).toEqual([
    { ...PAIN_ENTRY, intensity: 9, updatedAt: "2027-01-08T08:30:00.001Z" },
  ]);
});

test("deletes an entry that was moved after the caller read it", async () => {
  await painEntries.save(MOVED_PAIN_ENTRY, PAIN_ENTRY);

  await painEntries.remove(PAIN_ENTRY);

  expect(await listAllRecords(painEntries)).toEqual([]);
});

test("keeps no content of a deleted entry", async () => {
  await painEntries.remove(PAIN_ENTRY, "2027-01-09T10:00:00.000Z");

  expect(JSON.parse(storedValues.get("painEntries/2027-01"))).toEqual({
    id: "pain-1",
    updatedAt: "2027-01-09T10:00:00.000Z",
    isDeleted: true,
  });
});

test("does not restore a deleted entry on import", async () => {
  await painEntries.remove(PAIN_ENTRY);

  await painEntries.saveMany([PAIN_ENTRY]);

  expect(await painEntries.find(PAIN_ENTRY)).toBeNull();
});
