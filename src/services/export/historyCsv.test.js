/** @jest-environment <rootDir>/tests/support/TimeZoneEnvironment.js */
import Papa from "papaparse";

import { CSV_HEADER, formatCsvRows } from "./historyCsv";
import { createPainEntryOn, createSessionOn } from "../../../tests/support/historyRecords";

const DATE = "2027-01-08";

beforeAll(() => globalThis.setTimeZone("Europe/Berlin"));

function parseRows(sessions, painEntries) {
  const csv = CSV_HEADER + formatCsvRows(sessions, painEntries);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

const parseNote = (note) => parseRows([], [createPainEntryOn(DATE, { note })])[0].note;

test("starts with a byte order mark", () => {
  expect(CSV_HEADER).toMatch(/^\uFEFFtype,date,time,/);
});

test("writes a session with its local time", () => {
  expect(formatCsvRows([createSessionOn(DATE, { id: "a" })], [])).toBe(
    "session,2027-01-08,2027-01-08T09:00:00+01:00,2027-01-08T09:01:40+01:00,earbud,100,80,80,2,12,user,,,,a\r\n",
  );
});

test("writes a pain entry with an intensity of 0 and no note", () => {
  expect(formatCsvRows([], [createPainEntryOn(DATE, { id: "b", intensity: 0 })])).toBe(
    "pain,2027-01-08,2027-01-08T08:00:00+01:00,,,,,,,,,neck,0,,b\r\n",
  );
});

test("leaves the percentage of a session of 0 s empty", () => {
  const [row] = parseRows([createSessionOn(DATE, { durationSec: 0, heldTallSec: 0 })], []);

  expect(row.held_tall_percent).toBe("");
});

test("orders sessions and pain entries together by time", () => {
  const sessions = [createSessionOn(DATE), createSessionOn("2027-01-02")];

  const rows = parseRows(sessions, [createPainEntryOn("2027-01-05")]);

  expect(rows.map((row) => row.date)).toEqual(["2027-01-02", "2027-01-05", "2027-01-08"]);
});

test.each(["stiff, then fine", 'a "dull" ache', "one\ntwo\r\nthree", "ألم في الرقبة", "😣 3-4"])(
  "keeps the note %j",
  (note) => {
    expect(parseNote(note)).toBe(note);
  },
);

test.each(["=1+1", "+2 today", "- neck\n- back", "@desk", " =1+1"])(
  "marks the formula-like note %j as text",
  (note) => {
    expect(parseNote(note)).toBe(`'${note}`);
  },
);
