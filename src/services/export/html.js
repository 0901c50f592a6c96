const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/**
 * A template tag that returns `{ markup }`. It escapes every interpolated value, except another
 * such fragment, and joins arrays.
 */
export function html(strings, ...values) {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
