// The child process of scripts/bench/desk.js. `node --jitless` has no WebAssembly, so the models'
// outputs are replayed, which also leaves only the JavaScript to be timed.
import { replayModels } from "./modelRecording";
import { trackMinute } from "./trackMinute";

const RUN_COUNT = 3;

process.once("message", ({ scene, recording }) => {
  const timeRun = () => trackMinute(replayModels(recording), scene).durationMs;
  process.send(Math.min(...Array.from({ length: RUN_COUNT }, timeRun)));
});
