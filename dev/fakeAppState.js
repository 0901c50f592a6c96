import { createNanoEvents } from "nanoevents";

export function createFakeAppState() {
  const events = createNanoEvents();
  return {
    on: (eventName, listener) => events.on(eventName, listener),
    enterForeground: () => events.emit("foreground"),
  };
}
