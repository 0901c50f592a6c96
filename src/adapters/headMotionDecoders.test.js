import { HEAD_MOTION_DECODERS } from "./headMotionDecoders";

describe("iOS", () => {
  const { decodeStatus, decodeReading } = HEAD_MOTION_DECODERS.ios;

  test.each([
    ["notDetermined", "available", 0],
    ["restricted", "motionDenied", 1],
    ["denied", "motionDenied", 2],
    ["authorized", "available", 3],
  ])("reports the authorization %s as %s", (_name, expectedStatus, authorizationStatus) => {
    expect(decodeStatus({ isDeviceMotionAvailable: true, authorizationStatus })).toBe(
      expectedStatus,
    );
  });

  test.each([
    [0, null],
    [1, "left"],
    [2, "right"],
  ])("reports sensor location %i as the side %s", (sensorLocation, expectedSide) => {
    const reading = decodeReading({ timestampSec: 1, pitchRad: 0, sensorLocation });

    expect(reading.earbudSide).toBe(expectedSide);
  });
});

describe("Android", () => {
  const { decodeReading } = HEAD_MOTION_DECODERS.android;

  test.each([
    ["no rotation", 0, [0, 0, 0]],
    ["a lowered chin", 30, [-0.5236, 0, 0]],
    ["a raised chin", -30, [0.5236, 0, 0]],
    ["a tilt towards a shoulder", 0, [0, 0.5236, 0]],
    ["a turn", 0, [0, 0, 1.5708]],
    ["a 90° turn with a lowered chin", 30, [-0.41038, -0.41038, 1.53156]],
    ["a 180° turn with a lowered chin", 30, [0, -0.8131, 3.03455]],
  ])("reports %s as a pitch of %i°", (_name, expectedPitchDeg, rotationVectorRad) => {
    const reading = decodeReading({ timestampNs: 1e9, rotationVectorRad });

    expect(reading.pitchDeg).toBeCloseTo(expectedPitchDeg, 1);
  });
});
