import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

import { ReaderProvider } from '@/features/readers/components/reader-provider';
import {
  ConfirmProvider,
  ModalBackground,
  ModalCountProvider,
  SnackbarProvider,
} from '@/shared/components/ui';
import { LocaleProvider } from '@/shared/i18n';
import { type PlatformAdapters, PlatformContext } from '@/shared/platform';
import { ThemeProvider } from '@/shared/theme/theme-provider';
import {
  selectLounge,
  selectSettings,
  StoreProvider,
  type StoreProviderDependencies,
  useAppSelector,
} from '@/store';

function InterfaceProviders({ children }: PropsWithChildren) {
  const { theme, language } = useAppSelector(selectSettings);
  const timeZone = useAppSelector((state) => selectLounge(state)?.timezone);

  return (
    <LocaleProvider preference={language} defaultTimeZone={timeZone}>
      <ThemeProvider preference={theme}>
        <SnackbarProvider>
          <ConfirmProvider>
            {/* Dialogs render in this host: above sheets, and within reach of both providers. */}
            <Portal.Host>
              <ModalBackground>{children}</ModalBackground>
            </Portal.Host>
          </ConfirmProvider>
        </SnackbarProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}

type AppProvidersProps = PropsWithChildren<{
  adapters: PlatformAdapters;
  storeDependencies: StoreProviderDependencies;
}>;

export function AppProviders({ adapters, storeDependencies, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <PlatformContext value={adapters}>
          <StoreProvider dependencies={storeDependencies}>
            <ReaderProvider>
              <ModalCountProvider>
                <InterfaceProviders>{children}</InterfaceProviders>
              </ModalCountProvider>
            </ReaderProvider>
          </StoreProvider>
        </PlatformContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
