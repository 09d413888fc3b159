import { createContext, useContext } from 'react';

import { type Colors, type ColorScheme, palettes } from './tokens';

export type Theme = { colorScheme: ColorScheme; colors: Colors };

export const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: palettes.light });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return useTheme().colors;
}
