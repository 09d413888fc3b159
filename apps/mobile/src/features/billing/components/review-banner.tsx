import { useTranslation } from 'react-i18next';

import type { FlaggedLounge } from '@/shared/api';
import { type Action, Banner } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import {
  loungeSelected,
  selectAssignedLounges,
  selectLounge,
  useAppDispatch,
  useAppSelector,
} from '@/store';

export function ReviewBanner({ flaggedLounges }: { flaggedLounges: FlaggedLounge[] }) {
  const { t } = useTranslation(['billing', 'search', 'settings']);
  const { formatList } = useFormatters();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const assignedLounges = useAppSelector(selectAssignedLounges);
  const selectedLounge = useAppSelector(selectLounge);
  if (flaggedLounges.length === 0) return null;

  const count = flaggedLounges.reduce((sum, lounge) => sum + lounge.flaggedCount, 0);
  const lounges = formatList(flaggedLounges.map((lounge) => lounge.loungeName));
  const reviewableLounges = assignedLounges.filter(({ id }) =>
    flaggedLounges.some(({ loungeId }) => loungeId === id),
  );

  // Review lists only the selected lounge's visits, and selecting a lounge needs an assignment.
  function getAction(): Action {
    const [firstLounge] = reviewableLounges;
    if (!firstLounge)
      return { label: t('search:visit.openUsers'), onPress: () => openTab('/users') };
    if (reviewableLounges.some(({ id }) => id === selectedLounge?.id)) {
      return { label: t('statement.review'), onPress: () => openTab('/review') };
    }
    return {
      label: t('settings:switchLounge'),
      onPress: () => {
        dispatch(loungeSelected(firstLounge));
        openTab('/review');
      },
    };
  }

  return (
    <Banner
      tone="warning"
      title={t('statement.flaggedTitle', { count })}
      message={t(
        reviewableLounges.length > 0 ? 'statement.flaggedMessage' : 'statement.flaggedUnassigned',
        { lounges },
      )}
      action={getAction()}
    />
  );
}
