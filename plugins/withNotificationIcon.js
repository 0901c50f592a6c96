const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

/** Adds the 96 px PNG `image` as the drawable that the foreground service shows in the status bar. */
module.exports = function withNotificationIcon(config, { image }) {
  async function copyIcon(modConfig) {
    const { projectRoot } = modConfig.modRequest;
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
    await fs.cp(
      path.join(projectRoot, image),
      path.join(resourceDirectory, "drawable-xxxhdpi/notification_icon.png"),
    );
    return modConfig;
  }

  return withDangerousMod(config, ["android", copyIcon]);
};
