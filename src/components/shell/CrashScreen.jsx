import { router } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import FatalErrorScreen from "./FatalErrorScreen";

/** The root error boundary's screen. A running session continues, as it lives outside React. */
export default function CrashScreen({ retry }) {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  async function returnToToday() {
    await retry();
    router.dismissTo("/");
  }

  return (
    <FatalErrorScreen
      messageKey="errors.crash"
      retryLabel={t("errors.crash.action")}
      onRetry={returnToToday}
    />
  );
}
