import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";

import TopBar from "@/components/shell/TopBar";
import { useServiceState } from "@/hooks/useServices";

export default function TabLayout() {
  const onboardingDone = useServiceState("settings", (settings) => settings.onboardingDone);
  // A redirect and not a route guard, so that going back to "/" works before onboarding too.
  if (!onboardingDone) return <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      tabBar={(props) => <TopBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="insights" />
      <Tabs.Screen name="learn" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
