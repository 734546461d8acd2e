const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const DATABASE_SIZE_MB = "512";

/** Raises Android's 6 MB AsyncStorage limit, which a catalog of a few thousand products exceeds. */
module.exports = function withLargeAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: DATABASE_SIZE_MB },
    ];
    return gradleConfig;
  });
};
