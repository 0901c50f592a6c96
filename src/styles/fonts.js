import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";

/** Bundled font files by the family name that text styles use. */
export const FONT_ASSETS = {
  Jakarta500: PlusJakartaSans_500Medium,
  Jakarta600: PlusJakartaSans_600SemiBold,
  Jakarta700: PlusJakartaSans_700Bold,
  Jakarta800: PlusJakartaSans_800ExtraBold,
  PlexArabic500: IBMPlexSansArabic_500Medium,
  PlexArabic600: IBMPlexSansArabic_600SemiBold,
  PlexArabic700: IBMPlexSansArabic_700Bold,
};
