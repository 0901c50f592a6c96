import "@expo/metro-runtime";

import { Platform } from "react-native";

if (Platform.OS === "web") {
  // Skia reads the CanvasKit global on import, so the app is required only after it has loaded.
  globalThis.CanvasKitInit({ locateFile: (name) => `/canvaskit/${name}` }).then((canvasKit) => {
    globalThis.CanvasKit = canvasKit;
    require("./browser/startBrowserPreview");
  });
} else {
  require("./startDevelopmentBuild");
}
