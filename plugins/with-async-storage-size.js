const { withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB by default, which a year of cached chapters can exceed. */
const DATABASE_SIZE_MEGABYTES = 100;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: String(DATABASE_SIZE_MEGABYTES) },
    ];
    return gradleConfig;
  });
};
