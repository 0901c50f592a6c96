import { createNanoEvents } from "nanoevents";

const SAMPLE_INTERVAL_MS = 40;
const OSCILLATION_PERIOD_MS = 4000;

/** A `headMotion` adapter that emits a scripted pitch at 25 Hz. */
export function createFakeHeadMotion() {
  const events = createNanoEvents();
  let getPitchAt = () => 0;
  let status = "available";
  let earbudSide = "right";
  let isConnected = true;
  let sampleTimer = null;

  function emitSample() {
    const t = performance.now();
    if (isConnected) events.emit("sample", { t, pitchDeg: getPitchAt(t), earbudSide });
  }

  return {
    on: (eventName, listener) => events.on(eventName, listener),
    getStatus: async () => status,
    async start() {
      if (status !== "available") events.emit("error", status);
      else sampleTimer ??= setInterval(emitSample, SAMPLE_INTERVAL_MS);
    },
    async stop() {
      clearInterval(sampleTimer);
      sampleTimer = null;
    },

    isRunning: () => sampleTimer !== null,
    getPitchDeg: () => getPitchAt(performance.now()),

    /** Holds `pitchDeg` for `durationSec`, then returns to 0. */
    setPitch(pitchDeg, durationSec = Infinity) {
      const endMs = performance.now() + durationSec * 1000;
      getPitchAt = (t) => (t <= endMs ? pitchDeg : 0);
    },
    oscillatePitch(amplitudeDeg) {
      getPitchAt = (t) => amplitudeDeg * Math.sin((2 * Math.PI * t) / OSCILLATION_PERIOD_MS);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      events.emit(isConnected ? "connected" : "disconnected");
    },
    setEarbudSide(side) {
      earbudSide = side;
    },
    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
