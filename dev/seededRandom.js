/** Returns repeatable random values for the integer `seed`, from the Mulberry32 generator. */
export function createSeededRandom(seed) {
  let state = seed;

  /** From 0, inclusive, to 1, exclusive. */
  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** From `min` to `max`, inclusive. */
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return { getFraction, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
