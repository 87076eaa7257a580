const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const STORAGE_SIZE_MB = 200;

/** Raises AsyncStorage's 6 MB limit, which job history and a long ledger exceed. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_SIZE_MB)
    );
    return modConfig;
  });
};
