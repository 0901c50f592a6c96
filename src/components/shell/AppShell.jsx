import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import DoubleTapGuard from "@/components/common/DoubleTapGuard";
import { useDirectionStyle } from "@/hooks/localeHooks";
import { useServices, useServiceState } from "@/hooks/useServices";
import { FONT_ASSETS } from "@/styles/fonts";
import { createThemedStyles, useScheme } from "@/styles/theme";

import FatalErrorScreen from "./FatalErrorScreen";

/** Keeps the splash screen until fonts and stored state have loaded, then shows `children`. */
export default function AppShell({ children }) {
  const styles = useStyles();
  const scheme = useScheme();
  const directionStyle = useDirectionStyle();
  const { startup } = useServices();
  const status = useServiceState("startup", (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === "loading" || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;

  return (
    <GestureHandlerRootView style={[styles.root, directionStyle]}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ThemeProvider value={scheme === "dark" ? DarkTheme : DefaultTheme}>
          <LocaleProvider direction={directionStyle.direction}>
            {status === "ready" ? (
              children
            ) : (
              <FatalErrorScreen
                messageKey={`errors.${status}`}
                onRetry={status === "failed" ? startup.loadServices : undefined}
              />
            )}
          </LocaleProvider>
        </ThemeProvider>
      </KeyboardProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.card },
}));
