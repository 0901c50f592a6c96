export const PAIN_AREAS = ["neck", "shoulders", "upperBack", "lowerBack", "other"];
export const MAX_INTENSITY = 10;
export const MAX_NOTE_LENGTH = 280;

/** Returns the length of `text` in Unicode code points. */
export function countCharacters(text) {
  return [...text].length;
}
