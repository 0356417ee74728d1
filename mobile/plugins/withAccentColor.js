const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Android's date and time dialogs take their color from the theme's `colorAccent`. */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    const item = { add: true, parent: getAppThemeGroup(), name: 'colorAccent', value: '@color/colorPrimary' };
    return { ...stylesConfig, modResults: assignStylesValue(stylesConfig.modResults, item) };
  });
};
