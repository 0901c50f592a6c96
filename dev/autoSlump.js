import { createStore } from "zustand/vanilla";

const CYCLE_SEC = 40;
const SLUMP_START_SEC = 7;
const SLUMP_END_SEC = 17;
const SLUMP_MARGIN_DEG = 7;

/** Slumps the fake head now and then while a session runs, as long as `isEnabled` is set. */
export function createAutoSlump(headMotion, session) {
  const store = createStore(() => ({ isEnabled: true }));

  session.store.subscribe(({ phase, elapsedSec, thresholdDeg }) => {
    if (!store.getState().isEnabled) return;
    const cycleSec = elapsedSec % CYCLE_SEC;
    const isSlumping =
      phase === "running" && cycleSec >= SLUMP_START_SEC && cycleSec < SLUMP_END_SEC;
    headMotion.setPitch(isSlumping ? thresholdDeg + SLUMP_MARGIN_DEG : 0);
  });

  return { store, setEnabled: (isEnabled) => store.setState({ isEnabled }) };
}
