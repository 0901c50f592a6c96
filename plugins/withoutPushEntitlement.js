const { withEntitlementsPlist } = require("expo/config-plugins");

/** Removes `aps-environment`, which expo-widgets adds even with push notifications disabled. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
