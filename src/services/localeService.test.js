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

test.each([
  ["en-GB", "formatClock", [3727], "1:02:07"],
  ["en-GB", "formatDuration", [258], "4 min 18 s"],
  ["en-GB", "formatRoundedDuration", [3590], "1 h"],
  ["en-GB", "formatDate", ["2027-01-08", "full"], "Friday 8 January"],
  ["en-US", "formatDate", ["2027-01-08", "full"], "Friday, January 8"],
  ["en-GB", "formatRelativeDate", ["2027-01-07", "2027-01-08"], "Yesterday"],
  ["en-GB", "formatRelativeDate", ["2027-01-02", "2027-01-08"], "Saturday"],
  ["en-GB", "formatRelativeDate", ["2026-12-31", "2027-01-08"], "31 Dec 2026"],
  ["de-DE", "formatPercent", [85.5], "86\u00A0%"],
  ["ja-JP", "formatDate", ["2027-01-08", "short"], "1月8日"],
  // Intl gives Latin digits for ar-MA, as Hermes on iOS does for every Arabic region.
  ["ar-MA", "formatNumber", [280], "٢٨٠"],
  ["ar-MA", "formatClock", [167], "٢:٤٧"],
  ["ar-MA", "formatDate", ["2027-01-08", "short"], "٨ يناير"],
])("%s: %s(%j) is %s", (languageTag, formatterName, formatterArguments, expectedText) => {
  const { formatters } = createLocale(languageTag);

  expect(formatters[formatterName](...formatterArguments)).toBe(expectedText);
});
