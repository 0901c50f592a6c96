import { decodeBatch, encodeBatches } from "./batch";

const SESSIONS = { kind: "sessions", month: "2027-01" };
const PAIN_ENTRIES = { kind: "painEntries", month: "2027-01" };

const createRecord = (id, length = 0) => ({ id, padding: "x".repeat(length) });
const listIds = (batches) => batches.map(({ records }) => records.map(({ id }) => id));

test("puts the sessions of a month into one batch", () => {
  expect(listIds(encodeBatches(SESSIONS, [createRecord("a"), createRecord("b")]))).toEqual([
    ["a", "b"],
  ]);
});

test("gives each pain entry a batch of its own", () => {
  expect(listIds(encodeBatches(PAIN_ENTRIES, [createRecord("a"), createRecord("b")]))).toEqual([
    ["a"],
    ["b"],
  ]);
});

test("splits records that exceed the batch limit together", () => {
  const records = ["a", "b", "c"].map((id) => createRecord(id, 200_000));

  expect(listIds(encodeBatches(SESSIONS, records))).toEqual([["a", "b"], ["c"]]);
});

test("leaves out a record that exceeds the batch limit alone", () => {
  expect(listIds(encodeBatches(SESSIONS, [createRecord("a", 500_000), createRecord("b")]))).toEqual(
    [["b"]],
  );
});

test("rejects a batch of several pain entries, since deleting it would lose the others", () => {
  const text = JSON.stringify({ format: 1, ...PAIN_ENTRIES, records: [{}, {}] });

  expect(decodeBatch(text)).toEqual({ status: "malformed" });
});

test("rejects a month that is not YYYY-MM, since it becomes a storage key", () => {
  const text = JSON.stringify({ format: 1, ...SESSIONS, month: "../settings", records: [] });

  expect(decodeBatch(text)).toEqual({ status: "malformed" });
});
