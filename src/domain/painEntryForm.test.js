import { createPainEntryFormSchema, parseIntensity, stepIntensity } from "./painEntryForm";

const NOW = "2027-01-08T09:00:00.000Z";
const FUTURE = "2027-01-08T09:01:00.000Z";

function parseForm(values, initialAt = NOW) {
  const schema = createPainEntryFormSchema({ initialAt, getNowMs: () => Date.parse(NOW) });
  return schema.safeParse({ area: "neck", intensity: "4", note: "", at: initialAt, ...values });
}

const getFirstError = (values) => parseForm(values).error.issues[0].message;

describe("intensity", () => {
  test.each([
    ["0", 0],
    ["10", 10],
    [" 4 ", 4],
    ["04", 4],
    ["٤", 4],
    ["١٠", 10],
    ["۷", 7],
    ["\u3000１０", 10],
  ])("reads %j as %i", (text, expectedIntensity) => {
    expect(parseIntensity(text)).toBe(expectedIntensity);
  });

  test.each([
    ["", "intensityMissing"],
    [" ", "intensityMissing"],
    ["11", "intensityOutOfRange"],
    ["١١", "intensityOutOfRange"],
    ["-1", "intensityNotInteger"],
    ["4.5", "intensityNotInteger"],
    ["4,5", "intensityNotInteger"],
    ["1e1", "intensityNotInteger"],
    ["four", "intensityNotInteger"],
  ])("refuses %j with %s", (intensity, expectedError) => {
    expect(getFirstError({ intensity })).toBe(expectedError);
  });

  test.each([
    ["4", 1, 5],
    ["٤", -1, 3],
    ["", 1, 1],
    ["", -1, 0],
    ["10", 1, 10],
    ["45", -1, 10],
    ["four", 1, 1],
  ])("steps %j by %i to %i", (text, step, expectedIntensity) => {
    expect(stepIntensity(text, step)).toBe(expectedIntensity);
  });
});

describe("note", () => {
  test("accepts 280 emoji", () => {
    expect(parseForm({ note: "🙂".repeat(280) }).success).toBe(true);
  });

  test("refuses 281 characters", () => {
    expect(getFirstError({ note: "a".repeat(281) })).toBe("noteTooLong");
  });

  test("drops surrounding white space", () => {
    expect(parseForm({ note: " Stiff \n" }).data.note).toBe("Stiff");
  });
});

describe("time", () => {
  test("accepts the past", () => {
    expect(parseForm({ at: "2026-12-31T09:00:00.000Z" }).success).toBe(true);
  });

  test("refuses the future", () => {
    expect(getFirstError({ at: FUTURE })).toBe("timeInFuture");
  });

  test("accepts a stored time that is ahead of this phone's clock", () => {
    expect(parseForm({ at: FUTURE }, FUTURE).success).toBe(true);
  });
});
