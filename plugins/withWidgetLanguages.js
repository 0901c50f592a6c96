const fs = require("node:fs/promises");
const path = require("node:path");

const { default: plist } = require("@expo/plist");
const { withDangerousMod } = require("expo/config-plugins");

/** Declares `languages` in the widget extension, because iOS mirrors only a localised bundle. */
module.exports = function withWidgetLanguages(config, { languages }) {
  return withDangerousMod(config, [
    "ios",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, "ExpoWidgetsTarget", "Info.plist");
      const infoPlist = plist.parse(await fs.readFile(plistPath, "utf8"));
      await fs.writeFile(
        plistPath,
        plist.build({ ...infoPlist, CFBundleLocalizations: languages }),
      );
      return modConfig;
    },
  ]);
};
