import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './library-themes';
import { renderPaperIcon } from './paper-icon';
import { getColorVariables } from './tailwind-theme';
import { ThemeContext } from './theme-context';
import { type ColorScheme, palettes } from './tokens';

const PAPER_SETTINGS = { icon: renderPaperIcon };

type ThemeProviderProps = PropsWithChildren<{ preference: ColorScheme | 'system' }>;

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme: ColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => ({ colorScheme, colors: palettes[colorScheme] }), [colorScheme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const colorVariables = useMemo(() => vars(getColorVariables(theme.colors)), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {/* The variables are set above Paper's portal host, so that dialogs inherit them. */}
      <View className="flex-1 bg-screen" style={colorVariables}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </ThemeContext>
  );
}
