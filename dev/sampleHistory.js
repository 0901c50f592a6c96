import dayjs from "dayjs";

import { getLocalDate, listDatesEndingOn } from "@/domain/localDate";
import { createSessionRecord } from "@/domain/session/sessionRecord";

import { createSeededRandom } from "./seededRandom";

/** A usage profile. Each pair is an inclusive range. */
const TYPICAL_USE = {
  blankDayProbability: 0.2,
  sessionsPerDay: [1, 3],
  driftsPerSession: [2, 6],
  painDayProbability: 0.25,
  entriesPerPainDay: [1, 1],
};

/** Every day has 8 sessions, 100 drifts on average and 2 pain entries. */
export const HEAVY_USE = {
  blankDayProbability: 0,
  sessionsPerDay: [8, 8],
  driftsPerSession: [12, 13],
  painDayProbability: 1,
  entriesPerPainDay: [2, 2],
};

const RECENT_ACTIVE_DAY_COUNT = 3;
const ZERO_PERCENT_DAYS_AGO = 18;
const WEIGHTED_PAIN_AREAS = [
  "neck",
  "neck",
  "neck",
  "shoulders",
  "shoulders",
  "upperBack",
  "lowerBack",
];
const PAIN_NOTES = [
  "Stiff after the morning calls.",
  "Long drive today.",
  "Eased after a walk.",
  "Worked on the laptop, on the sofa.",
  undefined,
  undefined,
];

/** Stores `dayCount` days of typical use, up to now. Loading them again duplicates nothing. */
export function loadSampleHistory({ services }, dayCount) {
  return services.history.importRecords(generateSampleHistory({ nowMs: Date.now(), dayCount }));
}

/**
 * Returns `{ sessions, painEntries }` for the `dayCount` days up to `nowMs`, with each session as
 * `{ session, driftEvents }`. The date seeds each day's records and names their ids.
 */
export function generateSampleHistory({ nowMs, dayCount, profile = TYPICAL_USE }) {
  const now = new Date(nowMs).toISOString();
  const days = listDatesEndingOn(getLocalDate(nowMs), dayCount).map((date, index) => ({
    date,
    daysAgo: dayCount - 1 - index,
    profile,
    random: createSeededRandom(Number(date.replaceAll("-", ""))),
  }));

  return {
    sessions: days.flatMap(generateSessions).filter(({ session }) => session.endedAt <= now),
    painEntries: days.flatMap(generatePainEntries).filter((entry) => entry.at <= now),
  };
}

function generateSessions({ date, daysAgo, profile, random }) {
  const isBlank = random.getFraction() < profile.blankDayProbability;
  const mustHaveSession = daysAgo < RECENT_ACTIVE_DAY_COUNT || daysAgo === ZERO_PERCENT_DAYS_AGO;
  if (isBlank && !mustHaveSession) return [];

  return Array.from({ length: random.getInteger(...profile.sessionsPerDay) }, (_, index) => {
    const elapsedMs = random.getInteger(240, 1500) * 1000;
    const checkpoint = {
      id: `sample-${date}-${index}`,
      mode: random.pickItem(["earbud", "earbud", "camera"]),
      calibrationId: "sample",
      startedAt: getInstant(date, 8 + 2 * index, random.getInteger(0, 30)),
      localDate: date,
      endReason: "user",
      elapsedMs,
      spanMs: elapsedMs,
    };
    const driftCount = random.getInteger(...profile.driftsPerSession);
    const driftFraction = getDriftFraction(daysAgo, random);
    return createSessionRecord(
      checkpoint,
      generateDrifts({ elapsedMs, driftCount, driftFraction }, random),
    );
  });
}

/** The fraction of time in drifts. It falls slowly over a year, and faster in the latest weeks. */
function getDriftFraction(daysAgo, random) {
  if (daysAgo === ZERO_PERCENT_DAYS_AGO) return 1;
  const trend = 0.52 - 0.22 * Math.exp(-daysAgo / 240) - 0.14 * Math.exp(-daysAgo / 14);
  return trend + 0.2 * (random.getFraction() - 0.5);
}

/** Splits the session into `driftCount` equal intervals and puts one drift into each. */
function generateDrifts({ elapsedMs, driftCount, driftFraction }, random) {
  const intervalMs = elapsedMs / driftCount;
  return Array.from({ length: driftCount }, (_, index) => {
    const startMs = (index + random.getFraction() * (1 - driftFraction)) * intervalMs;
    return {
      startMs,
      endMs: startMs + driftFraction * intervalMs,
      peakOffsetDeg: 13 + 12 * random.getFraction(),
      shouldersFlag: false,
    };
  });
}

function generatePainEntries({ date, profile, random }) {
  if (random.getFraction() >= profile.painDayProbability) return [];

  return Array.from({ length: random.getInteger(...profile.entriesPerPainDay) }, (_, index) => {
    const at = getInstant(date, 12 + 6 * index, random.getInteger(0, 59));
    return {
      id: `sample-pain-${date}-${index}`,
      at,
      localDate: date,
      area: random.pickItem(WEIGHTED_PAIN_AREAS),
      intensity: random.getInteger(1, 7),
      note: random.pickItem(PAIN_NOTES),
      updatedAt: at,
    };
  });
}

function getInstant(date, hour, minute) {
  return dayjs(date).hour(hour).minute(minute).toISOString();
}
