import { version } from "../package.json";

/** A `system` adapter that lists in `openedTargets` what it would have opened. */
export function createFakeSystem(
  initialPreferences = { languageTags: ["en-GB"], uses24HourClock: true },
) {
  const openedTargets = [];
  let preferences = initialPreferences;

  async function openTarget(target) {
    openedTargets.push(target);
  }

  return {
    appVersion: version,
    createId: () => crypto.randomUUID(),
    openUrl: openTarget,
    openSettings: () => openTarget("settings"),
    openLanguageSettings: () => openTarget("languageSettings"),
    getLocalePreferences: () => preferences,
    setLayoutDirection() {},

    openedTargets,
    setLanguageTag(languageTag) {
      preferences = { ...preferences, languageTags: [languageTag] };
    },
  };
}
