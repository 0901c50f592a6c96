import { useServiceState } from "./useServices";

/** Returns why the open sensor of `mode` gives no samples, as a key of `sensor.issues`, or null. */
export function useSensorIssue(mode) {
  return useServiceState(
    "sensor",
    ({ issue, signal }) => issue ?? (mode === "earbud" && signal === "silent" ? "noEarbuds" : null),
  );
}
