import { createLocaleService } from "./localeService";
import { createFakeAppState } from "../../dev/fakeAppState";
import { createFakeSystem } from "../../dev/fakeSystem";

function createLocale(...languageTags) {
  const adapters = {
    appState: createFakeAppState(),
    system: createFakeSystem({ languageTags, uses24HourClock: true }),
  };
  const { store, i18n } = createLocaleService({ adapters });
  return { ...store.getState(), adapters, t: i18n.t };
}

test.each([
  [["de-AT"], "de"],
  [["pt-PT"], "pt-BR"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["nl-BE", "fr-BE"], "fr"],
  [["he-IL"], "en"],
])("the system languages %j select %s", (languageTags, expectedLanguage) => {
  expect(createLocale(...languageTags).language).toBe(expectedLanguage);
});

test.each([
  ["pt-BR", "Hoje"],
  ["zh-Hans-CN", "今天"],
])("%s resolves to its own messages", (languageTag, expectedText) => {
  expect(createLocale(languageTag).t("tabs.today")).toBe(expectedText);
});

test("an unsupported right-to-left language does not mirror the English fallback", () => {
  expect(createLocale("he-IL").isRtl).toBe(false);
});

test("a changed system language applies on the return to the foreground", () => {
  const { adapters, t } = createLocale("en-GB");

  adapters.system.setLanguageTag("de-DE");
  adapters.appState.enterForeground();

  expect(t("tabs.today")).toBe("Heute");
});

test("Arabic selects each of its six plural forms", () => {
  const { t } = createLocale("ar");

  const usedKeys = [0, 1, 2, 3, 11, 100].map(
    (count) => t("units.drifts", { count, returnDetails: true }).exactUsedKey,
  );

  expect(usedKeys.map((key) => key.split("_")[1])).toEqual([
    "zero",
    "one",
    "two",
    "few",
    "many",
    "other",
  ]);
});
