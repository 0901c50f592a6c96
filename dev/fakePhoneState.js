import { createNanoEvents } from "nanoevents";

export function createFakeAppState() {
  const events = createNanoEvents();
  return {
    on: (eventName, listener) => events.on(eventName, listener),
    enterForeground: () => events.emit("foreground"),
  };
}

export function createFakeCallState() {
  const events = createNanoEvents();
  return {
    on: (eventName, listener) => events.on(eventName, listener),
    answerCall: () => events.emit("callConnected"),
  };
}

export function createFakeBackgroundTask() {
  let isAllowed = true;
  let isRunning = false;
  return {
    async start() {
      isRunning = isAllowed;
      return isRunning;
    },
    async stop() {
      isRunning = false;
    },
    isRunning: () => isRunning,
    setAllowed(nextIsAllowed) {
      isAllowed = nextIsAllowed;
    },
  };
}

export function createFakeKeepAwake() {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    isActive: () => isActive,
  };
}
