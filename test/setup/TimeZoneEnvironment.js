const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Applies the `timeZone` environment option to a test file. A test cannot set `process.env.TZ`
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
