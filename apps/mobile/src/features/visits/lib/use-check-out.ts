import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { useSnackbar } from '@/shared/components/ui';
import { checkOutVisit, reopenVisit, useAppDispatch } from '@/store';
import type { OpenVisit } from '@/store';

import { useFailureMessage } from './use-failure-message';

/** Returns a function that checks visits out and offers Undo. */
export function useCheckOut() {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const getFailureMessage = useFailureMessage();

  async function writeAll(visits: OpenVisit[], write: typeof checkOutVisit): Promise<boolean> {
    const outcomes = await Promise.all(visits.map(({ id }) => dispatch(write(id))));
    const failureMessage = outcomes.map(getFailureMessage).find((message) => message !== null);
    if (failureMessage) showSnackbar({ message: failureMessage });
    return !failureMessage;
  }

  function describeCheckOut([firstVisit, ...otherVisits]: OpenVisit[]): string {
    return firstVisit && otherVisits.length === 0
      ? t('checkedOut', { name: formatCustomerName(firstVisit.customerName) })
      : t('checkedOutCount', { count: otherVisits.length + 1 });
  }

  return async (visits: OpenVisit[]): Promise<void> => {
    if (!(await writeAll(visits, checkOutVisit))) return;
    showSnackbar({
      message: describeCheckOut(visits),
      onUndo: () => void writeAll(visits, reopenVisit),
    });
  };
}
