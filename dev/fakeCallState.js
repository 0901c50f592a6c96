import { createNanoEvents } from "nanoevents";

export function createFakeCallState() {
  const events = createNanoEvents();
  return {
    on: (eventName, listener) => events.on(eventName, listener),
    answerCall: () => events.emit("callConnected"),
  };
}
