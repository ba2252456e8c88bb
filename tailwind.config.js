const {FONT_FAMILIES, PALETTES} = require('./src/constants/theme');

// ThemeScope sets these variables from the active palette.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {...colors, black: '#000000', transparent: 'transparent'},
    fontFamily: {
      raleway: FONT_FAMILIES.regular,
      'raleway-semibold': FONT_FAMILIES.semibold,
      'raleway-bold': FONT_FAMILIES.bold,
    },
    extend: {
      fontSize: {lg: ['17px', '24px']},
      borderRadius: {badge: '6px', input: '10px', button: '12px', card: '14px', sheet: '20px'},
    },
  },
};
