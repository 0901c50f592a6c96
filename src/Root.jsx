import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import AppProviders from "@/components/shell/AppProviders";

const routes = require.context("./app");

SplashScreen.preventAutoHideAsync();

export default function Root({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
