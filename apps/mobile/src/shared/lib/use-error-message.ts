import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError, toApiError } from '@/shared/api';

const ERROR_KINDS_BY_STATUS = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  422: 'invalid',
  423: 'locked',
  429: 'throttled',
  501: 'unsupported',
} as const;

type KnownStatus = keyof typeof ERROR_KINDS_BY_STATUS;
export type ErrorKind = (typeof ERROR_KINDS_BY_STATUS)[KnownStatus] | 'offline' | 'unexpected';

function isKnownStatus(status: number): status is KnownStatus {
  return status in ERROR_KINDS_BY_STATUS;
}

export function getErrorKind(error: unknown): ErrorKind {
  if (isConnectionError(error)) return 'offline';
  const { status } = toApiError(error);
  return status !== null && isKnownStatus(status) ? ERROR_KINDS_BY_STATUS[status] : 'unexpected';
}

/** Returns a function that describes a failed request in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  return useCallback((error) => t(`errors.${getErrorKind(error)}.message`), [t]);
}
