const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "256" };

/** Raises AsyncStorage's Android database limit, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter((item) => item.key !== PROPERTY.key);
    return { ...modConfig, modResults: [...otherItems, PROPERTY] };
  });
};
