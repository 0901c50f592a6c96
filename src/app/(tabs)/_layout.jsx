import { Tabs } from "expo-router/js-tabs";

import TopBar from "@/components/shell/TopBar";

export default function TabLayout() {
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
