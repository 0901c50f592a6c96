/** Joins the parts that are present into one label for a screen reader. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(", ");
}
