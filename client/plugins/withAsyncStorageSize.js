const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "200" };

/** Raises AsyncStorage's default limit of 6 MB on Android. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return config;
  });
};
