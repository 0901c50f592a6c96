import { ARTICLE_SOURCES } from "./articleSources";

/** Every article has 250 to 400 words, which rounds up to this at 200 words a minute. */
export const READING_TIME_MIN = 2;

const ARTICLE_IDS = ["posture", "load", "breaks", "cues", "desk", "exercise"];
const EMERGENCY_KEYS = { exercise: "articles.exercise.emergency" };

/** The bundled articles in reading order. `bodyKey` names an object of `{ heading, text }`. */
export const ARTICLES = ARTICLE_IDS.map((id, index) => ({
  id,
  order: index + 1,
  titleKey: `articles.${id}.title`,
  summaryKey: `articles.${id}.summary`,
  introKey: `articles.${id}.intro`,
  bodyKey: `articles.${id}.body`,
  emergencyKey: EMERGENCY_KEYS[id],
  takeawayKey: `articles.${id}.takeaway`,
  limitsKey: `articles.${id}.limits`,
  sources: ARTICLE_SOURCES[id],
}));
