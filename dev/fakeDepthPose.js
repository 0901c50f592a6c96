import { createNanoEvents } from "nanoevents";

const SAMPLE_INTERVAL_MS = 200;
const FACE_DISTANCE_M = 0.55;
const SHOULDER_DISTANCE_M = 0.62;
const SHOULDERS_BELOW_FACE_M = 0.2;
const SHOULDER_DROP_M = 0.05;
const FACE_LOST_HINTS = ["noFace", "tooDark"];

/** Returns the sample of a camera at eye level, without depth, for the given posture. */
export function createFakeDeskSample({
  t = 0,
  pitchDeg = 0,
  yawDeg = 0,
  leanM = 0,
  hint = null,
  areShouldersVisible = true,
  areShouldersDropped = false,
} = {}) {
  if (FACE_LOST_HINTS.includes(hint)) {
    return { t, faceLost: true, hint, pitchDeg: null, shouldersDetected: false };
  }
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const yawRad = (yawDeg * Math.PI) / 180;
  const createAxis = (down, ahead) => [ahead * Math.sin(yawRad), down, -ahead * Math.cos(yawRad)];
  const faceDistanceM = FACE_DISTANCE_M - leanM;
  const shoulderY = SHOULDERS_BELOW_FACE_M + (areShouldersDropped ? SHOULDER_DROP_M : 0);
  return {
    t,
    faceLost: false,
    hint,
    pitchDeg,
    upAxis: createAxis(-Math.cos(pitchRad), Math.sin(pitchRad)),
    forwardAxis: createAxis(Math.sin(pitchRad), Math.cos(pitchRad)),
    facePosition: [0, 0, faceDistanceM],
    faceDistanceM,
    shouldersDetected: areShouldersVisible,
    shoulderPosition: areShouldersVisible ? [0, shoulderY, SHOULDER_DISTANCE_M] : null,
    depthEstimate: null,
  };
}

/** A `depthPose` adapter whose head angle comes from `getPitchDeg()`. */
export function createFakeDepthPose({ getPitchDeg }) {
  const emitter = createNanoEvents();
  const posture = {};
  let status = "cameraPrompt";
  let permissionAnswer = "available";
  let startError = null;
  let intervalId = null;

  function emitSample() {
    const t = performance.now();
    emitter.emit("sample", createFakeDeskSample({ ...posture, t, pitchDeg: getPitchDeg() }));
  }

  function getStartError() {
    if (status === "available") return startError;
    return status === "noCamera" ? "noCamera" : "cameraDenied";
  }

  const createPostureSetter = (key) => (value) => {
    posture[key] = value;
  };

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    getStatus: async () => status,
    async requestPermission() {
      if (status === "cameraPrompt") status = permissionAnswer;
      return status;
    },
    async start() {
      const errorCode = getStartError();
      if (errorCode) emitter.emit("error", errorCode);
      else intervalId ??= setInterval(emitSample, SAMPLE_INTERVAL_MS);
    },
    async stop() {
      clearInterval(intervalId);
      intervalId = null;
    },

    isRunning: () => intervalId !== null,
    setStatus(nextStatus) {
      status = nextStatus;
    },
    setPermissionAnswer(nextStatus) {
      permissionAnswer = nextStatus;
    },
    setStartError(errorCode) {
      startError = errorCode;
    },
    setHint: createPostureSetter("hint"),
    setShouldersVisible: createPostureSetter("areShouldersVisible"),
    setShouldersDropped: createPostureSetter("areShouldersDropped"),
    setLeanM: createPostureSetter("leanM"),
  };
}
