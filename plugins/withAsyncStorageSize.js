// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Holds two generations of the largest state: a 50 MB import with the data that it replaced.
const DATABASE_SIZE_MB = 512;

/**
 * Raises Android's 6 MB cap on the AsyncStorage database.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
