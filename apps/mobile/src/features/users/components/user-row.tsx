import { useTranslation } from 'react-i18next';

import type { User } from '@/shared/api';
import { Avatar, Badge, ListRow } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';

import { STATUS_TONES, type UserStatus } from '../lib/user-status';

type UserRowProps = {
  user: User;
  status: UserStatus;
  loungeNames: string[];
  isSelected: boolean;
  onPress: () => void;
};

export function UserRow({ user, status, loungeNames, ...rowProps }: UserRowProps) {
  const { t } = useTranslation(['users', 'common', 'lounges']);
  const loungeSummary =
    loungeNames.length > 1
      ? t('lounges:count', { count: loungeNames.length })
      : (loungeNames[0] ?? t('noLounges'));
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
