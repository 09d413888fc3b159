import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme-context';
import { backdropColor, fontFamilies, palettes } from './tokens';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.semibold, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ colorScheme, colors }: Theme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      background: colors.screen,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.control,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.screen,
      inversePrimary: palettes[colorScheme === 'dark' ? 'light' : 'dark'].accent,
      outline: colors.divider,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: backdropColor,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.screen,
      card: colors.surface,
      text: colors.ink,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
