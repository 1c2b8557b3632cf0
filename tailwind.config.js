const {THEME_COLORS} = require('./src/theme/colors.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  // The theme is a setting and does not follow the system's color scheme.
  darkMode: 'class',
  theme: {
    // ThemeScope assigns these variables.
    colors: {
      transparent: 'transparent',
      scrim: '#000000B3',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.dark).map(token => [token, `var(--${token})`]),
      ),
    },
    extend: {borderRadius: {card: '20px'}},
  },
};
