const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard-wedge reader can change the `navigation` configuration each time it wakes or sleeps.
 * Unless the activity declares that change, Android restarts it and the open form is lost.
 */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
