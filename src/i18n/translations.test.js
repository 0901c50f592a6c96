import { LANGUAGE_NAMES } from "./languages";
import { RESOURCES } from "./resources";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Arabic expresses these counts in the noun's form, without a digit.
const IMPLICIT_COUNT_PATTERN = /_(zero|one|two)$/;

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readMessages(language) {
  const native = require(`./locales/${language}/native.json`);
  return new Map(flattenMessages({ ...RESOURCES[language].translation, native }));
}

function listPlaceholders(key, text) {
  return (text.match(/{{.*?}}/g) ?? [])
    .filter(
      (placeholder) => !(IMPLICIT_COUNT_PATTERN.test(key) && placeholder === "{{count, number}}"),
    )
    .sort();
}

const englishMessages = readMessages("en");

describe.each(Object.keys(LANGUAGE_NAMES))("%s", (language) => {
  const messages = readMessages(language);
  const listKeysWhere = (predicate) =>
    [...messages.keys()].filter((key) => predicate(messages.get(key), key));

  test("has every key, in each of its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test("has no empty message", () => {
    expect(listKeysWhere((text) => text.trim() === "")).toEqual([]);
  });

  test("keeps every placeholder", () => {
    const mismatchedKeys = listKeysWhere((text, key) => {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other"));
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

test("Arabic text has no Latin digit", () => {
  expect([...readMessages("ar").values()].filter((text) => /[0-9]/.test(text))).toEqual([]);
});
