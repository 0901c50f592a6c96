// Offsets are [x, y, z] in the room: to the person's left, up and forward.

const WALL_COLORS = ["#c8c2b8", "#ffffff", "#707880"];
const DIM_LIGHTING = { ambientIntensity: 0.12, keyIntensity: 0.12, noiseLevel: 7 };
const BACKLIGHTING = { ambientIntensity: 0.3, keyIntensity: 0.1, isBacklit: true };
const SIDE_LIGHTING = { ambientIntensity: 0.15, keyIntensity: 3, castsShadow: true };
// Influences of the avatars' morph targets.
const EXPRESSIONS = {
  speaking: { AE_AA: 1 },
  roundedLips: { UW_U: 1 },
  pressedLips: { MPB_Up: 1, MPB_Down: 1, Chin: 0.5 },
  openMouth: { MouthOpen: 0.7 },
  openSmile: { RsmileOpen: 0.8, LsmileOpen: 0.8 },
  closedSmile: { RsmileClose: 1, LsmileClose: 1 },
  raisedBrows: { RbrowUp: 1, LbrowUp: 1, RRbrowUp: 1, LLbrowUp: 1 },
  frown: { RbrowDown: 1, LbrowDown: 1, Rsquint: 0.7, Lsquint: 0.7 },
  closedEyes: { ReyeClose: 1, LeyeClose: 1 },
};
const EYELID_CLOSURE_PER_DEG = 0.02;

function pickMeters(random, minCm, maxCm) {
  return random.getInteger(minCm, maxCm) / 100;
}

function pickCamera(random) {
  return {
    belowDeg: random.getInteger(0, 30),
    sideDeg: random.getInteger(-30, 30),
    distanceM: pickMeters(random, 45, 70),
    aimOffsetM: [pickMeters(random, -6, 6), pickMeters(random, -12, 0), 0],
  };
}

function pickLighting(random) {
  return {
    wallColor: random.pickItem(WALL_COLORS),
    ambientIntensity: random.getInteger(7, 20) / 10,
    keyIntensity: random.getInteger(8, 28) / 10,
    keyOffsetM: [pickMeters(random, -200, 200), pickMeters(random, 0, 250), 1.25],
    noiseLevel: 2,
  };
}

function pickGaze(random) {
  const gaze = { pitchDeg: random.getInteger(-12, 22), yawDeg: random.getInteger(-18, 18) };
  const closure = Math.max(0, gaze.pitchDeg * EYELID_CLOSURE_PER_DEG);
  return { gaze, expression: { ReyeClose: closure, LeyeClose: closure } };
}

/** Returns the frames of one random camera position and room, the reference frame first. */
export function planScene(random) {
  const { getInteger, pickItem } = random;
  const camera = pickCamera(random);
  const sceneLighting = pickLighting(random);
  const createFrame = (condition, pose, lighting) => ({
    condition,
    camera,
    hasFace: condition !== "no_face",
    pose: { pitchDeg: 0, yawDeg: 0, ...pose },
    lighting: { ...sceneLighting, ...lighting },
  });
  const pickNod = () => ({ pitchDeg: getInteger(0, 20) });

  return [
    createFrame("reference"),
    createFrame("pitch", { pitchDeg: getInteger(-10, -5) }),
    createFrame("pitch", { pitchDeg: getInteger(5, 13) }),
    createFrame("pitch", { pitchDeg: getInteger(14, 22) }),
    createFrame("pitch", { pitchDeg: getInteger(23, 30) }),
    ...[-1, 1].flatMap((sign) => [
      createFrame("yaw", { yawDeg: sign * getInteger(10, 27) }),
      createFrame("yaw", { yawDeg: sign * getInteger(28, 45) }),
      createFrame("pitch_yaw", { pitchDeg: getInteger(8, 25), yawDeg: sign * getInteger(12, 35) }),
      createFrame("half_shadow", pickNod(), { ...SIDE_LIGHTING, keyOffsetM: [sign * 3, 0.3, 0.8] }),
      createFrame("expression", { ...pickNod(), expression: pickItem(Object.values(EXPRESSIONS)) }),
    ]),
    createFrame("closer", {
      offsetM: [pickMeters(random, -4, 4), pickMeters(random, -5, 0), pickMeters(random, 4, 12)],
    }),
    createFrame("gaze", { ...pickNod(), ...pickGaze(random) }),
    createFrame("roll", { ...pickNod(), rollDeg: getInteger(-10, 10) }, pickLighting(random)),
    createFrame("dim", pickNod(), DIM_LIGHTING),
    createFrame("backlit", pickNod(), BACKLIGHTING),
    createFrame("no_face"),
  ];
}
