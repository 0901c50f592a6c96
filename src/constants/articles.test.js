import { createI18n } from "@/i18n/createI18n";

import { ARTICLES } from "./articles";

const i18n = createI18n(String);

const listStrings = (value) =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(listStrings);

function countWords(keys) {
  const texts = keys.filter(Boolean).map((key) => i18n.t(key, { returnObjects: true }));
  return listStrings(texts).join(" ").split(/\s+/).length;
}

test("there are six articles in order", () => {
  expect(ARTICLES.map((article) => article.order)).toEqual([1, 2, 3, 4, 5, 6]);
});

describe.each(ARTICLES)("the English article $id", (article) => {
  const { introKey, bodyKey, emergencyKey, takeawayKey, limitsKey } = article;

  test("has 250 to 400 words", () => {
    const wordCount = countWords([introKey, bodyKey, emergencyKey, takeawayKey, limitsKey]);

    expect(wordCount).toBeGreaterThanOrEqual(250);
    expect(wordCount).toBeLessThanOrEqual(400);
  });

  test("states in its limits that no study tested the app", () => {
    expect(i18n.t(limitsKey)).toMatch(/no study here tested Aplomb/i);
  });

  test("cites at least three sources", () => {
    expect(article.sources.length).toBeGreaterThanOrEqual(3);
  });
});
