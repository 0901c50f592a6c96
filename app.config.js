const { version } = require("./package.json");

const BUNDLE_IDENTIFIER = "app.aplomb.posture";

module.exports = {
  name: "Aplomb",
  slug: "aplomb",
  scheme: "aplomb",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER },
  android: { package: BUNDLE_IDENTIFIER },
  experiments: { reactCompiler: true },
};
