/** Merges `changes` into a zustand `store`, and notifies subscribers only if a value differs. */
export function setChangedState(store, changes) {
  const state = store.getState();
  if (Object.keys(changes).some((key) => changes[key] !== state[key])) store.setState(changes);
}
