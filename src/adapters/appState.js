import { createNanoEvents } from "nanoevents";
import { AppState } from "react-native";

/** Emits "foreground" each time that the app becomes active. */
export function createAppState() {
  const events = createNanoEvents();

  AppState.addEventListener("change", (state) => {
    if (state === "active") events.emit("foreground");
  });

  return { on: (eventName, listener) => events.on(eventName, listener) };
}
