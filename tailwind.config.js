const { light } = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,features}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // The theme is variables set at the root; this only stops NativeWind from managing a scheme of its own.
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
      fontFamily: { digits: ['SpaceMono_700Bold'] },
      maxWidth: { column: '540px' },
    },
  },
};
