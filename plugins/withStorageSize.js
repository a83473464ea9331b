const { withGradleProperties } = require("expo/config-plugins");

const SIZE_PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "512" };

/** Raises the Android AsyncStorage database cap, which defaults to 6 MB. */
module.exports = function withStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    const otherItems = config.modResults.filter((item) => item.key !== SIZE_PROPERTY.key);
    config.modResults = [...otherItems, SIZE_PROPERTY];
    return config;
  });
};
