import { useTranslation } from 'react-i18next';

import type { Lounge, User } from '@/shared/api';
import { Avatar, Badge, ListRow } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';

import { STATUS_TONES, type UserStatus } from '../lib/user-status';

type UserRowProps = {
  user: User;
  status: UserStatus;
  lounges: Lounge[];
  isSelected: boolean;
  onPress: () => void;
};

export function UserRow({ user, status, lounges, ...rowProps }: UserRowProps) {
  const { t } = useTranslation(['users', 'common', 'lounges']);
  const loungeSummary =
    lounges.length > 1
      ? t('lounges:count', { count: lounges.length })
      : (lounges[0]?.name ?? t('noLounges'));
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={joinDetails(t(`common:roles.${user.role}`), loungeSummary)}
      trailing={
        status !== 'active' && <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
      }
    />
  );
}
