import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/shared/api';
import { useErrorMessage } from '@/shared/lib/use-error-message';

/** Both tables are keyed by the server's error code. */
type ErrorTexts<Values extends FieldValues> = {
  fields?: Record<string, { name: FieldPath<Values>; message: string }>;
  messages?: Record<string, string>;
};

/** Returns a function that shows a failed request on the form: inline, else in `errors.root`. */
export function useServerErrors<Values extends FieldValues>({
  getValues,
  setError,
}: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  return (error: unknown, { fields = {}, messages = {} }: ErrorTexts<Values> = {}): void => {
    const { code, fieldErrors } = toApiError(error);
    const formValues = getValues();
    const isFormField = (name: string): name is FieldPath<Values> => name in formValues;

    const inlineErrors = fields[code]
      ? [fields[code]]
      : fieldErrors.flatMap(({ field, code: fieldCode }) => {
          if (fields[fieldCode]) return fields[fieldCode];
          // `cabins.2` is reported on the `cabins` field.
          const [name = ''] = field.split('.');
          const message = messages[fieldCode] ?? t('validation.invalid');
          return isFormField(name) ? { name, message } : [];
        });

    inlineErrors.forEach(({ name, message }, index) =>
      setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    if (inlineErrors.length === 0) {
      setError('root', { type: 'server', message: messages[code] ?? getErrorMessage(error) });
    }
  };
}
