// A config plugin for the settings in Android's manifest that app.json has no field for.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android recreates the activity for these changes unless told not to, and the picker then never opens again. */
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
    // A right-to-left language would mirror the test card's choices, and so the owner's answer.
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
