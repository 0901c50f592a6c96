import { registerRootComponent } from "expo";
import { router } from "expo-router";
import { AppRegistry, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import Root from "@/Root";

import { createDevApp } from "../createDevApp";
import ControlPanel from "../panel/ControlPanel";
import { loadSampleHistory } from "../sampleHistory";
import { createBrowserDateTimePicker } from "./browserDateTimePicker";
import { createBrowserFileSharing } from "./browserFileSharing";

const app = createDevApp({
  dateTimePicker: createBrowserDateTimePicker(),
  fileSharing: createBrowserFileSharing(),
});

function BrowserRoot() {
  // I18nManager does nothing in a browser, where the `dir` attribute mirrors the layout.
  const { isRtl, language } = useStore(app.services.locale.store);

  return (
    <View dir={isRtl ? "rtl" : "ltr"} lang={language} style={styles.root}>
      <Root services={app.services} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(BrowserRoot);

const Controls = () => <ControlPanel app={app} />;
AppRegistry.registerComponent("controls", () => Controls);
AppRegistry.runApplication("controls", { rootTag: document.getElementById("controls") });

// Browser tests and the screenshot script drive the fakes through this global.
globalThis.aplomb = {
  ...app,
  router,
  loadSampleHistory: (dayCount) => loadSampleHistory(app, dayCount),
};
