export { ensureContrast, getContrastColor, getContrastRatio } from './color';
export { useColors, useTheme } from './theme-context';
export * from './tokens';
