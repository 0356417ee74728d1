const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises AsyncStorage's 6 MB limit on Android, which a large shop's cache exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherItems, SIZE_PROPERTY] };
  });
};
