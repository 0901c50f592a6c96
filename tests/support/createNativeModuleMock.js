import { createNanoEvents } from "nanoevents";

/** Creates an Expo module or shared object with `members`. `emit` sends one of its native events. */
export function createNativeModuleMock(members = {}) {
  const emitter = createNanoEvents();
  return {
    ...members,
    addListener: (eventName, listener) => ({ remove: emitter.on(eventName, listener) }),
    emit: (eventName, event) => emitter.emit(eventName, event),
  };
}

export function createNativeError(code) {
  return Object.assign(new Error(`Native error ${code}`), { code });
}
