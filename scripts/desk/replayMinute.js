// The child process of scripts/bench/desk.js. `node --jitless` has no WebAssembly, so the models'
// outputs are replayed, which also leaves only the JavaScript to be timed.
import { replayModels } from "./modelRecording";
import { trackMinute } from "./trackMinute";

process.once("message", ({ scene, recording }) => {
  process.send(trackMinute(replayModels(recording), scene).durationMs);
});
