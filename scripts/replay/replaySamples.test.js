import { replaySamples } from "./replaySamples";
import { createPitchSamples } from "../../tests/support/pitchSamples";

test("reports a drift with its cue", () => {
  const samples = createPitchSamples([
    [0, 2],
    [15, 5],
    [0, 5],
  ]);

  expect(replaySamples("trace", samples)).toMatchObject({
    session: { durationSec: 12, heldTallSec: 10, driftCount: 1, endReason: "user" },
    driftEvents: [{ startOffsetSec: 6, durationSec: 2, peakOffsetDeg: 15 }],
    cues: [{ atSec: 5.8, volume: 0.6 }],
  });
});

test("ends with sensorLost at a gap of 60 s", () => {
  const samples = createPitchSamples([
    [0, 20],
    [null, 70],
    [0, 20],
  ]);

  expect(replaySamples("trace", samples).session).toMatchObject({
    durationSec: 20,
    endReason: "sensorLost",
  });
});
