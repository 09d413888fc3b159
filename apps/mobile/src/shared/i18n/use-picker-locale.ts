import { useTranslation } from 'react-i18next';
import { enGB, es, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', enGB);
registerTranslation('es', es);

/** Returns the `locale` prop for react-native-paper-dates, whose translations are registered here. */
export function usePickerLocale(): string {
  return useTranslation().i18n.language;
}
