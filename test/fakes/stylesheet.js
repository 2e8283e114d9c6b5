// In place of global.css. Under Jest, NativeWind leaves its native runtime off, and classes would do nothing.
const { readFileSync } = require('node:fs');
const { Platform } = require('react-native');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

require('react-native-css-interop/dist/runtime/components');
injectData(JSON.parse(readFileSync(`.cache/styles/${Platform.OS}.json`, 'utf8')));
