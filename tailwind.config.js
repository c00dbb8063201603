const { palettes, fonts } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Rules for every element slow each redraw, and react-native-web brings its own reset.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: { card: '16px', input: '14px', sheet: '28px' },
      fontFamily: { mono: [fonts.mono] },
      maxWidth: { page: '720px', wide: '1120px' },
    },
  },
};
