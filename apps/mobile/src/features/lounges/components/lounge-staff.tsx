import { useTranslation } from 'react-i18next';

import { useListUsersQuery } from '@/shared/api';
import { Avatar, ListRow, ListSkeleton, QueryState, Section, Text } from '@/shared/components/ui';

export function LoungeStaff({ loungeId }: { loungeId: string }) {
  const { t } = useTranslation(['lounges', 'common']);
  const query = useListUsersQuery();
  const staff =
    query.data?.filter((user) => user.active && user.loungeIds.includes(loungeId)) ?? [];

  return (
    <Section title={t('detail.staff')} className="mt-2">
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={3} />}
        isEmpty={() => staff.length === 0}
        empty={<Text color="muted">{t('detail.noStaff')}</Text>}
      >
        {() =>
          staff.map((user) => (
            <ListRow
              key={user.id}
              leading={<Avatar name={user.name} />}
              title={user.name}
              subtitle={t(`common:roles.${user.role}`)}
            />
          ))
        }
      </QueryState>
    </Section>
  );
}
