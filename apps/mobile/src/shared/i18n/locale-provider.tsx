import { useLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';
import { createI18n, isLanguage, type Language } from './translations';

type GetFormatters = (timeZone: string | undefined) => Formatters;

const FormattersContext = createContext<GetFormatters | null>(null);

/** Constructing an `Intl` format is slow on Hermes, so all list rows share one set per zone. */
function createFormattersCache(language: Language, i18n: I18n): GetFormatters {
  const formattersByZone: Record<string, Formatters> = {};
  const t = i18n.getFixedT(language, 'common');
  return (timeZone) =>
    (formattersByZone[timeZone ?? 'device'] ??= createFormatters(language, t, timeZone));
}

type LocaleProviderProps = PropsWithChildren<{
  preference: Language | 'system';
  defaultTimeZone?: string;
}>;

export function LocaleProvider({ preference, defaultTimeZone, children }: LocaleProviderProps) {
  const systemLanguages = useLocales().map((locale) => locale.languageCode);
  const language =
    preference === 'system' ? (systemLanguages.find(isLanguage) ?? 'en') : preference;
  const i18n = useMemo(() => createI18n(language), [language]);
  const getFormatters = useMemo<GetFormatters>(() => {
    const getCachedFormatters = createFormattersCache(language, i18n);
    return (timeZone) => getCachedFormatters(timeZone ?? defaultTimeZone);
  }, [language, i18n, defaultTimeZone]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={getFormatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

/** Returns formatters for the current language. `timeZone` defaults to the selected lounge's. */
export function useFormatters(timeZone?: string): Formatters {
  const getFormatters = useContext(FormattersContext);
  if (!getFormatters) throw new Error('useFormatters requires a LocaleProvider ancestor.');
  return getFormatters(timeZone);
}
