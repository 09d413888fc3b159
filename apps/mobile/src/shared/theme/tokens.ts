/** Colors that are the same in both schemes. */
const fixedColors = {
  white: '#ffffff',
  black: '#000000',
  brand: '#7c35e8',
  viewfinder: '#111827',
  viewfinderGlow: '#26324d',
  scanLine: '#b596ee',
  gold: '#fcd34d',
};

const lightColors = {
  ...fixedColors,
  screen: '#f7f8fc',
  surface: '#ffffff',
  control: '#eef1f7',
  ink: '#141f33',
  muted: '#5b6475',
  divider: '#dde1ea',
  accent: '#7c35e8',
  accentTint: '#efe7fc',
  onAccent: '#ffffff',
  success: '#047857',
  successTint: '#dcf5ea',
  warning: '#a15207',
  warningTint: '#fdf0d9',
  danger: '#c81e1e',
  dangerTint: '#fde6e6',
  /** Text on `success`, `warning` and `danger`. */
  onStatus: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  screen: '#060c17',
  surface: '#0e1626',
  control: '#172136',
  ink: '#ffffff',
  muted: '#a3abba',
  divider: '#232e44',
  accent: '#b596ee',
  accentTint: '#241a45',
  onAccent: '#160b2e',
  success: '#34d399',
  successTint: '#0b2b26',
  warning: '#fbbf24',
  warningTint: '#33280e',
  danger: '#f87171',
  dangerTint: '#36161d',
  onStatus: '#060c17',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The swatches offered for a new partner. White text has a contrast of 4.5 or more on each. */
export const partnerColors = {
  teal: '#0e7490',
  blue: '#1d4ed8',
  navy: '#1e3a8a',
  violet: '#6d28d9',
  wine: '#9d174d',
  red: '#b91c1c',
  orange: '#c2410c',
  bronze: '#a16207',
  olive: '#4d7c0f',
  green: '#047857',
  slate: '#334155',
};

export const backdropColor = 'rgba(6, 12, 23, 0.6)';

export const radii = { mark: 14, input: 22, card: 28, sheet: 32 };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 40, lineHeight: 46, letterSpacing: -1, fontFamily: fontFamilies.bold },
  figure: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, fontFamily: fontFamilies.semibold },
  section: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, fontFamily: fontFamilies.bold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  micro: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
};

export type TextVariant = keyof typeof typography;
