import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  HeaderAction,
  List,
  ListDetail,
  ListDetailSkeleton,
  QueryState,
  Screen,
  SearchField,
} from '@/shared/components/ui';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { useNow } from '@/store';

import { UserDetail } from '../components/user-detail';
import { UserFormDialog } from '../components/user-form-dialog';
import { UserRow } from '../components/user-row';
import { useUsersScreen } from '../lib/use-users-screen';
import { getUserStatus } from '../lib/user-status';

export function UsersScreen() {
  const { t } = useTranslation('users');
  const now = useNow();
  const {
    query,
    selectedUser,
    setSelectedId,
    formTarget,
    setFormTarget,
    getAssignedLounges,
    ...state
  } = useUsersScreen();
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);

  const searchField = (
    <SearchField
      value={state.searchText}
      onChange={state.setSearchText}
      placeholder={t('search')}
    />
  );

  const list = (
    <List
      {...refreshProps}
      data={state.matchingUsers}
      keyExtractor={(user) => user.id}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('noMatches.title')} message={t('noMatches.message')} />
      }
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          status={getUserStatus(user, now)}
          lounges={getAssignedLounges(user)}
          isSelected={user.id === selectedUser?.id}
          onPress={() => setSelectedId(user.id)}
        />
      )}
    />
  );

  const detail = selectedUser && (
    <UserDetail
      key={selectedUser.id}
      user={selectedUser}
      status={getUserStatus(selectedUser, now)}
      lounges={getAssignedLounges(selectedUser)}
      onEdit={() => setFormTarget(selectedUser)}
    />
  );

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      subtitle={query.data && t('activeCount', { count: state.activeCount })}
      actions={
        <HeaderAction icon={UserPlus} label={t('invite')} onPress={() => setFormTarget('new')} />
      }
    >
      <QueryState query={query} skeleton={<ListDetailSkeleton />}>
        {() => (
          <ListDetail
            toolbar={searchField}
            list={list}
            detail={detail}
            dialogTitle={t('detail.title')}
            onCloseDetail={() => setSelectedId(null)}
          />
        )}
      </QueryState>
      {formTarget && (
        <UserFormDialog
          user={formTarget === 'new' ? null : formTarget}
          lounges={state.lounges}
          onSaved={state.finishForm}
          onClose={() => setFormTarget(null)}
        />
      )}
    </Screen>
  );
}
