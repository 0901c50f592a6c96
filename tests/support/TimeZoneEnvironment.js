const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * Adds the global `setTimeZone(name)`. A test's own `process.env` is a copy, so setting `TZ` there
 * would leave `Date` in the machine's zone.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
