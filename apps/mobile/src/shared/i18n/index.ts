export { createFormatters, type Formatters } from './formatters';
export { LocaleProvider, useFormatters } from './locale-provider';
export { createI18n, type Language } from './translations';
