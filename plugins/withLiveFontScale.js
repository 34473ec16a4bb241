const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets the running app take a new font size. Otherwise Android restarts the activity, and the user's place is lost.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('fontScale');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
