/** Joins the parts that are present with a middle dot: "9:05 · 32 min". */
export function joinWithDot(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that are present into one label for a screen reader. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(", ");
}
