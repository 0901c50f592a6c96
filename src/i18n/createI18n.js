// Hermes has no Intl.PluralRules, and i18next reads it as it loads.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { FALLBACK_LANGUAGE } from "./languages";
import { RESOURCES } from "./resources";

/** Returns an i18next instance in which `{{value, number}}` calls `formatNumber`. */
export function createI18n(formatNumber) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add("number", (value) => formatNumber(value));
  return i18n;
}
