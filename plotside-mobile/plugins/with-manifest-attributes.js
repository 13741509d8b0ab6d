const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  // A right-to-left system language would otherwise mirror the number pad and the score keys.
  application['android:supportsRtl'] = 'false';
  // A keyboard scanner changes `navigation` when it connects, which would recreate the activity.
  const configChanges = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
  activity['android:configChanges'] = [...configChanges].join('|');
  return config;
}

module.exports = function withManifestAttributes(config) {
  return withAndroidManifest(config, setManifestAttributes);
};
