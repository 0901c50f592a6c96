import { useContext } from "react";
import { useStore } from "zustand";

import { ServicesContext } from "@/state/ServicesContext";

export function useServices() {
  return useContext(ServicesContext);
}

/** Subscribes to the store of the service `serviceName`, or to the part that `selector` picks. */
export function useServiceState(serviceName, selector) {
  return useStore(useServices()[serviceName].store, selector);
}
