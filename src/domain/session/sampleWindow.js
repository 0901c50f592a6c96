import { getMean } from "@/utils/statistics";

const WINDOW_MS = 1000;

/** Returns the entries of the last second, by their timestamp `t`, after adding `entry`. */
export function slideWindow(entries, entry) {
  const recentEntries = entries.filter(({ t }) => entry.t - t < WINDOW_MS);
  recentEntries.push(entry);
  return recentEntries;
}

export function getSmoothedOffsetDeg(measurements) {
  return getMean(measurements.map(({ offsetDeg }) => offsetDeg));
}
