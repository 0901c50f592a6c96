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

export function useToday() {
  return useServiceState("calendar", (calendar) => calendar.today);
}

export function useIsPaid() {
  return useServiceState("entitlement", (entitlement) => entitlement.isPaid);
}
