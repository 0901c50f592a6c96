const { name, slug, scheme, version, userInterfaceStyle, experiments } = require("../app.config");

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: require.resolve("../assets/images/favicon.png") },
};
