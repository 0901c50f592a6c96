import { createI18n } from "./createI18n";
import { createFormatters } from "./formatters";
import { resolveLocale } from "./languages";

function createFormattersFor(languageTag) {
  const locale = { ...resolveLocale([languageTag]), uses24HourClock: true };
  return createFormatters(locale, createI18n(String).getFixedT(locale.language));
}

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
  const formatters = createFormattersFor(languageTag);

  expect(formatters[formatterName](...formatterArguments)).toBe(expectedText);
});
