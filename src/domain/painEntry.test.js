import {
  countCharacters,
  createPainEntry,
  getIntensityLevel,
  groupEntriesByDay,
} from "./painEntry";

const NOW_MS = Date.parse("2027-01-20T10:00:00.000Z");
const VALUES = {
  id: "a",
  at: new Date(2027, 0, 8, 23, 30, 45).toISOString(),
  area: "neck",
  intensity: 4,
  note: "",
};
const ENTRY_FROM_OTHER_TIME_ZONE = { ...VALUES, localDate: "2027-01-09" };

function editEntry(changes) {
  return createPainEntry(
    { ...VALUES, ...changes },
    { previousEntry: ENTRY_FROM_OTHER_TIME_ZONE, nowMs: NOW_MS },
  );
}

test("counts an emoji as one character", () => {
  expect(countCharacters("ok 🙂")).toBe(4);
});

test.each([
  [0, "none"],
  [1, "mild"],
  [3, "mild"],
  [4, "moderate"],
  [6, "moderate"],
  [7, "severe"],
  [10, "severe"],
])("gives intensity %i the level %s", (intensity, expectedLevel) => {
  expect(getIntensityLevel(intensity)).toBe(expectedLevel);
});

describe("createPainEntry", () => {
  test("dates a new entry by the local day of its time", () => {
    expect(createPainEntry(VALUES, { nowMs: NOW_MS }).localDate).toBe("2027-01-08");
  });

  test("omits an empty note", () => {
    expect(createPainEntry(VALUES, { nowMs: NOW_MS })).not.toHaveProperty("note");
  });

  test("sets updatedAt to the current time", () => {
    expect(editEntry({ intensity: 5 }).updatedAt).toBe("2027-01-20T10:00:00.000Z");
  });

  test("keeps the stored date when an edit leaves the time unchanged", () => {
    expect(editEntry({ intensity: 5 }).localDate).toBe("2027-01-09");
  });

  test("keeps the stored date when a picker only drops the seconds", () => {
    const at = new Date(2027, 0, 8, 23, 30).toISOString();

    expect(editEntry({ at }).localDate).toBe("2027-01-09");
  });

  test("takes the date from an edited time", () => {
    const at = new Date(2027, 0, 8, 23, 29).toISOString();

    expect(editEntry({ at }).localDate).toBe("2027-01-08");
  });
});

describe("groupEntriesByDay", () => {
  const morning = { localDate: "2027-01-07", at: "2027-01-07T08:00:00.000Z" };
  const evening = { localDate: "2027-01-07", at: "2027-01-07T20:00:00.000Z" };

  test("puts the newest entry of a day first", () => {
    expect(groupEntriesByDay([morning, evening])).toEqual([
      { localDate: "2027-01-07", entries: [evening, morning] },
    ]);
  });

  test("orders days by stored date when travel interleaves their times", () => {
    const inOtherTimeZone = { localDate: "2027-01-08", at: "2027-01-07T16:00:00.000Z" };

    const days = groupEntriesByDay([morning, inOtherTimeZone, evening]);

    expect(days.map((day) => day.localDate)).toEqual(["2027-01-08", "2027-01-07"]);
  });
});
