const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A scanner that connects changes these, and Android restarts an activity that does not list them. */
const CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

module.exports = config =>
  withAndroidManifest(config, manifest => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return manifest;
  });
