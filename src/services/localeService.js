import { createStore } from "zustand/vanilla";

import { createI18n } from "@/i18n/createI18n";
import { createFormatters } from "@/i18n/formatters";
import { resolveLocale } from "@/i18n/languages";

/** Follows the system's language. The store holds `language`, `isRtl` and `formatters`. */
export function createLocaleService({ adapters }) {
  const i18n = createI18n((value) => store.getState().formatters.formatNumber(value));
  const store = createStore(applySystemLocale);

  function applySystemLocale() {
    const { languageTags, uses24HourClock } = adapters.system.getLocalePreferences();
    const locale = resolveLocale(languageTags);
    i18n.changeLanguage(locale.language);
    adapters.system.setLayoutDirection(locale.isRtl);
    return { ...locale, formatters: createFormatters({ ...locale, uses24HourClock }, i18n.t) };
  }

  // Android keeps the process alive when the user changes the language in the system settings.
  adapters.appState.on("foreground", () => store.setState(applySystemLocale()));

  return { store, i18n };
}
