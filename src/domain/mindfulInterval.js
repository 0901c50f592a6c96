const MIN_HELD_TALL_SEC = 60;

export function hasMindfulInterval({ heldTallSec }) {
  return heldTallSec >= MIN_HELD_TALL_SEC;
}

/** Returns the `start` and `end` dates of the one interval that represents a session. */
export function getMindfulInterval({ endedAt, heldTallSec }) {
  const endMs = Date.parse(endedAt);
  return { start: new Date(endMs - heldTallSec * 1000), end: new Date(endMs) };
}
