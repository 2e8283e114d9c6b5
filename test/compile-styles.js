// Compiles the app's classes for each phone, as Metro does.
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

module.exports = () => {
  mkdirSync('.cache/styles', { recursive: true });
  for (const platform of ['android', 'ios']) {
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    writeFileSync(`.cache/styles/${platform}.json`, JSON.stringify(styles));
  }
};
