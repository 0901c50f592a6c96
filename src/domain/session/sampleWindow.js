import { getMean } from "@/utils/statistics";

const SMOOTHING_WINDOW_MS = 1000;

/** Returns the entries of the last `windowMs`, by their timestamp `t`, after adding `entry`. */
export function slideWindow(entries, entry, windowMs = SMOOTHING_WINDOW_MS) {
  const recentEntries = entries.filter(({ t }) => entry.t - t < windowMs);
  recentEntries.push(entry);
  return recentEntries;
}

export function getSmoothedOffsetDeg(measurements) {
  return getMean(measurements.map(({ offsetDeg }) => offsetDeg));
}
