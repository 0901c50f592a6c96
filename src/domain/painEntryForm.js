import { z } from "zod";

import { countCharacters, MAX_INTENSITY, MAX_NOTE_LENGTH, PAIN_AREAS } from "./painEntry";

// Arabic-Indic, Persian and full-width digits. The last hexadecimal digit of each one's code point
// is its value.
const NON_LATIN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

function convertToLatinDigits(text) {
  return text.replace(NON_LATIN_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16);
}

const intensitySchema = z
  .string()
  .trim()
  .min(1, "intensityMissing")
  .overwrite(convertToLatinDigits)
  .regex(/^\d+$/, "intensityNotInteger")
  .transform(Number)
  .refine((intensity) => intensity <= MAX_INTENSITY, "intensityOutOfRange");

/** Returns the intensity that `text` stands for, or null if it is not a valid one. */
export function parseIntensity(text) {
  return intensitySchema.safeParse(text).data ?? null;
}

/** Returns the intensity `step` away from `text`, within the scale. Unreadable text counts as 0. */
export function stepIntensity(text, step) {
  const intensity = Math.round(Number(convertToLatinDigits(text))) || 0;
  return Math.min(MAX_INTENSITY, Math.max(0, intensity + step));
}

/**
 * Returns the schema of the form's values; each error message is a key under `pain.errors`.
 * `initialAt` always passes, so that an entry from a device with a fast clock can be edited.
 */
export function createPainEntryFormSchema({ initialAt, getNowMs }) {
  return z.object({
    area: z.enum(PAIN_AREAS),
    intensity: intensitySchema,
    note: z
      .string()
      .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH, "noteTooLong")
      .trim(),
    at: z.iso
      .datetime()
      .refine((at) => at === initialAt || Date.parse(at) <= getNowMs(), "timeInFuture"),
  });
}
