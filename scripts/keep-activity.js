// A config plugin. Android recreates the activity for these changes unless told not to, and the picker then never opens again.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = [
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'locale',
  'layoutDirection',
  'colorMode',
  'mcc',
  'mnc',
  'navigation',
];

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return mod;
  });
