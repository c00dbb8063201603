const { palettes, fonts } = require('./src/theme/tokens');

// Used or not, each of these slows every redraw in a browser. react-native-web has its own reset.
const STYLING_EVERY_ELEMENT = [
  'preflight',
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(STYLING_EVERY_ELEMENT.map((name) => [name, false])),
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
