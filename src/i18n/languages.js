export const FALLBACK_LANGUAGE = "en";

/** Each supported language under its own name. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  "pt-BR": "Português (Brasil)",
  ja: "日本語",
  "zh-Hans": "简体中文",
  ar: "العربية",
};

function getPrimarySubtag(languageTag) {
  return languageTag.split("-")[0];
}

/**
 * Picks the first supported language of the system's `languageTags`. The resulting `formatTag`
 * keeps the user's region, which decides the order of dates and the number separators.
 */
export function resolveLocale(languageTags) {
  for (const formatTag of languageTags) {
    const language = Object.keys(LANGUAGE_NAMES).find(
      (candidate) => getPrimarySubtag(candidate) === getPrimarySubtag(formatTag),
    );
    if (language) return { language, formatTag, isRtl: language === "ar" };
  }
  return { language: FALLBACK_LANGUAGE, formatTag: FALLBACK_LANGUAGE, isRtl: false };
}
