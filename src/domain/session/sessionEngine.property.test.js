import fc from "fast-check";

import { getSum } from "@/utils/statistics";

import { replaySamples } from "../../../scripts/replay/replaySamples";
import { createRunningDriver } from "../../../tests/support/engineDriver";
import { createPitchSamples } from "../../../tests/support/pitchSamples";

const RATES_HZ = [5, 15, 25, 50];

const toSeconds = (tenths) => tenths / 10;
const pitchArbitrary = fc.integer({ min: -200, max: 400 }).map((tenths) => tenths / 10);
const durationArbitrary = fc.integer({ min: 1, max: 400 }).map(toSeconds);

/** Any postures, with gaps, after one upright second. */
const segmentsArbitrary = fc
  .array(fc.tuple(fc.option(pitchArbitrary), durationArbitrary), { maxLength: 12 })
  .map((segments) => [[0, 1], ...segments]);

/** Slumps far enough from the 3 s onset that every sample rate classifies them alike. */
const slumpsArbitrary = fc
  .array(
    fc.record({
      tallSec: fc.integer({ min: 30, max: 200 }).map(toSeconds),
      pitchDeg: fc.integer({ min: 14, max: 35 }),
      slumpSec: fc
        .oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 50, max: 400 }))
        .map(toSeconds),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((slumps) =>
    slumps.flatMap(({ tallSec, pitchDeg, slumpSec }) => [
      [0, tallSec],
      [pitchDeg, slumpSec],
    ]),
  );

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 20_270_108, numRuns: 60 });
}

const replaySegments = (segments, rateHz) =>
  replaySamples("id", createPitchSamples(segments, rateHz));

test("held-tall time and drift time add up to the duration", () => {
  checkProperty(segmentsArbitrary, fc.constantFrom(...RATES_HZ), (segments, rateHz) => {
    const { session, driftEvents } = replaySegments(segments, rateHz);
    const driftSec = getSum(driftEvents.map((event) => event.durationSec));

    expect(session.heldTallSec).toBeGreaterThanOrEqual(0);
    expect(session.heldTallSec + driftSec).toBe(session.durationSec);
  });
});

test("drifts lie within the session and do not overlap", () => {
  checkProperty(segmentsArbitrary, (segments) => {
    const { session, driftEvents } = replaySegments(segments);
    const boundariesSec = [
      0,
      ...driftEvents.flatMap((event) => [
        event.startOffsetSec,
        event.startOffsetSec + event.durationSec,
      ]),
      session.durationSec,
    ];

    expect(boundariesSec).toEqual(boundariesSec.toSorted((first, second) => first - second));
  });
});

test("no cue sounds outside a drift", () => {
  checkProperty(segmentsArbitrary, (segments) => {
    const driver = createRunningDriver();
    for (const [pitchDeg, durationSec] of segments) {
      if (pitchDeg === null) driver.feedSilence(durationSec);
      else driver.feedPitch(pitchDeg, durationSec);
    }

    expect(driver.listEffects("nudge").filter((effect) => !effect.isDrifting)).toEqual([]);
  });
});

test.each([5, 15, 50])("%d Hz gives the drifts of 25 Hz, to within a second", (rateHz) => {
  checkProperty(slumpsArbitrary, (segments) => {
    const expectedEvents = replaySegments(segments, 25).driftEvents;
    const { driftEvents } = replaySegments(segments, rateHz);

    expect(driftEvents).toHaveLength(expectedEvents.length);
    for (const [index, expected] of expectedEvents.entries()) {
      const { startOffsetSec, durationSec } = driftEvents[index];
      expect(Math.abs(startOffsetSec - expected.startOffsetSec)).toBeLessThanOrEqual(1);
      expect(Math.abs(durationSec - expected.durationSec)).toBeLessThanOrEqual(1);
    }
  });
});

test("non-finite and out-of-order samples change nothing", () => {
  const invalidSampleArbitrary = fc.oneof(
    fc.record({ t: fc.constantFrom(NaN, Infinity, undefined, -5, 40), pitchDeg: pitchArbitrary }),
    fc.record({ t: fc.nat(), pitchDeg: fc.constantFrom(NaN, Infinity, -Infinity, null) }),
  );
  const stepsArbitrary = fc.array(
    fc.tuple(pitchArbitrary, durationArbitrary, invalidSampleArbitrary),
  );

  checkProperty(stepsArbitrary, (steps) => {
    const cleanDriver = createRunningDriver();
    const faultyDriver = createRunningDriver();
    for (const [pitchDeg, durationSec, sample] of steps) {
      cleanDriver.feedPitch(pitchDeg, durationSec);
      faultyDriver.dispatchEvent({ type: "sample", sample });
      faultyDriver.feedPitch(pitchDeg, durationSec);
    }

    expect(faultyDriver.getTracking()).toEqual(cleanDriver.getTracking());
  });
});

test("any order of user actions ends the session exactly once", () => {
  const actionArbitrary = fc.constantFrom(
    "startAnyway",
    "recalibrate",
    "cancelRecalibration",
    "snooze",
    "cancelSnooze",
  );
  const stepsArbitrary = fc.array(
    fc.tuple(actionArbitrary, fc.option(pitchArbitrary), durationArbitrary),
  );

  checkProperty(stepsArbitrary, (steps) => {
    const driver = createRunningDriver({ rules: { limitSec: 120 } });
    for (const [type, pitchDeg, durationSec] of steps) {
      driver.dispatchEvent({ type });
      driver.feedPitch(pitchDeg, durationSec);
    }
    driver.dispatchEvent({ type: "stop", endReason: "user" });

    expect(driver.listEffects("ended")).toHaveLength(1);
  });
});
