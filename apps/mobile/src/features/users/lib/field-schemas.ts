import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export type UsersTranslator = TFunction<['users', 'common']>;

export function createEmailSchema(t: UsersTranslator) {
  return z
    .string()
    .trim()
    .pipe(z.email(t('common:validation.email')));
}

export function createNewPasswordSchema(t: UsersTranslator) {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('password.tooShort', { count: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('common:validation.tooLong'));
}
