import fc from "fast-check";

import { createHeadMotionFilter } from "./headMotionFilter";

function feedReading(filter, sensorTimeMs, { arrivalTimeMs = sensorTimeMs, ...overrides } = {}) {
  const reading = { sensorTimeMs, pitchDeg: 5, earbudSide: "left", ...overrides };
  return filter.filterReading(reading, arrivalTimeMs);
}

/** Creates a filter whose last sample had the sensor time 10,500 and `t` 500. */
function createStreamingFilter() {
  const filter = createHeadMotionFilter();
  feedReading(filter, 10_000);
  feedReading(filter, 10_500);
  return filter;
}

test("discards the first 500 ms of a stream", () => {
  const filter = createHeadMotionFilter();

  const samples = [10_000, 10_499, 10_500].map((timeMs) => feedReading(filter, timeMs));

  expect(samples).toEqual([null, null, { t: 500, pitchDeg: 5, earbudSide: "left" }]);
});

test.each([
  ["a NaN pitch", 10_520, NaN],
  ["an infinite pitch", 10_520, Infinity],
  ["a NaN timestamp", NaN, 5],
  ["a repeated timestamp", 10_500, 5],
  ["an earlier timestamp", 10_460, 5],
])("drops only the reading with %s", (_name, sensorTimeMs, pitchDeg) => {
  const filter = createStreamingFilter();

  const samples = [feedReading(filter, sensorTimeMs, { pitchDeg }), feedReading(filter, 10_540)];

  expect(samples).toEqual([null, { t: 540, pitchDeg: 5, earbudSide: "left" }]);
});

test("times a reading that arrives late by the sensor clock", () => {
  const filter = createStreamingFilter();

  expect(feedReading(filter, 10_540, { arrivalTimeMs: 14_000 }).t).toBe(540);
});

test("discards 500 ms again after the stream has ended", () => {
  const filter = createStreamingFilter();

  filter.endStream();
  const samples = [10_600, 11_100].map((timeMs) => feedReading(filter, timeMs));

  expect(samples).toEqual([null, { t: 1100, pitchDeg: 5, earbudSide: "left" }]);
});

test("discards 500 ms again after a gap of over 1 s", () => {
  const filter = createStreamingFilter();

  const samples = [12_000, 12_500].map((timeMs) => feedReading(filter, timeMs));

  expect(samples).toEqual([null, { t: 2500, pitchDeg: 5, earbudSide: "left" }]);
});

test("discards 500 ms again when the other earbud takes over", () => {
  const filter = createStreamingFilter();

  const samples = [10_540, 11_040].map((timeMs) =>
    feedReading(filter, timeMs, { earbudSide: "right" }),
  );

  expect(samples).toEqual([null, { t: 1040, pitchDeg: 5, earbudSide: "right" }]);
});

test("measures a gap from arrival times when the sensor clock restarts", () => {
  const filter = createStreamingFilter();

  feedReading(filter, 0, { arrivalTimeMs: 30_500 });

  expect(feedReading(filter, 500, { arrivalTimeMs: 31_000 }).t).toBe(21_000);
});

test("keeps t strictly increasing for any sensor clock", () => {
  const sensorTimesMs = fc.array(fc.nat(2000), { minLength: 50 });

  fc.assert(
    fc.property(sensorTimesMs, (timesMs) => {
      const filter = createHeadMotionFilter();

      const sampleTimesMs = timesMs
        .map((timeMs) => feedReading(filter, timeMs, { arrivalTimeMs: 0 }))
        .filter(Boolean)
        .map((sample) => sample.t);

      expect(sampleTimesMs).toEqual([...new Set(sampleTimesMs)].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
