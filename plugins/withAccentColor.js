const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

function createColorMod(value) {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  };
}

function referenceColor(modConfig) {
  AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Sets the colour of Android's date pickers and text selection handles, which defaults to teal. */
module.exports = function withAccentColor(config, { lightColor, darkColor }) {
  config = withAndroidColors(config, createColorMod(lightColor));
  config = withAndroidColorsNight(config, createColorMod(darkColor));
  return withAndroidStyles(config, referenceColor);
};
