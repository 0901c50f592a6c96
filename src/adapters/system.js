import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { I18nManager, Platform } from "react-native";

const FIRST_ANDROID_API_WITH_APP_LANGUAGES = 33;

export function createSystem() {
  const hasAppLanguageSetting =
    Platform.OS !== "android" || Platform.Version >= FIRST_ANDROID_API_WITH_APP_LANGUAGES;

  return {
    appVersion: Constants.expoConfig.version,
    createId: randomUUID,
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    openLanguageSettings: () =>
      hasAppLanguageSetting
        ? Linking.openSettings()
        : Linking.sendIntent("android.settings.LOCALE_SETTINGS"),
    getLocalePreferences: () => ({
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24HourClock: getCalendars()[0].uses24hourClock,
    }),

    /** Native views follow this from the next launch. The app's own views follow at once. */
    setLayoutDirection(isRtl) {
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
    },
  };
}
