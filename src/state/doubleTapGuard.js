import { createStore } from "zustand/vanilla";

const DOUBLE_TAP_INTERVAL_MS = 350;

export const doubleTapStore = createStore(() => ({ isBlocking: false }));

/** Blocks touches briefly, so that a double tap cannot press what replaces the first button. */
export function blockDoubleTap() {
  doubleTapStore.setState({ isBlocking: true });
  setTimeout(() => doubleTapStore.setState({ isBlocking: false }), DOUBLE_TAP_INTERVAL_MS);
}
