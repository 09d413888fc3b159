const path = require('node:path');

const { tailwindColors, tailwindRadii } = require('./src/shared/theme/tailwind-theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: tailwindColors,
    extend: { borderRadius: tailwindRadii },
  },
};
