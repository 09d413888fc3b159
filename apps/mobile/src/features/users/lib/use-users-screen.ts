import { useState } from 'react';

import { type Lounge, useListLoungesQuery, useListUsersQuery, type User } from '@/shared/api';
import { matchesSearch } from '@/shared/lib/matches-search';
import { useLayout } from '@/shared/lib/use-layout';

export function useUsersScreen() {
  const { isWide } = useLayout();
  const query = useListUsersQuery();
  const { data: lounges = [] } = useListLoungesQuery();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Separate from the selection, whose default is lost when a rotation removes the detail pane.
  const [formTarget, setFormTarget] = useState<User | 'new' | null>(null);

  const users = query.data ?? [];
  const matchingUsers = users.filter((user) =>
    matchesSearch(`${user.name} ${user.email}`, searchText),
  );
  const selectedUser =
    matchingUsers.find((user) => user.id === selectedId) ?? (isWide ? matchingUsers[0] : undefined);

  function getAssignedLounges(user: User): Lounge[] {
    return lounges.filter(({ id }) => user.loungeIds.includes(id));
  }

  function finishForm(savedUser: User) {
    setFormTarget(null);
    setSearchText('');
    setSelectedId(savedUser.id);
  }

  return {
    query,
    lounges,
    matchingUsers,
    activeCount: users.filter((user) => user.active).length,
    searchText,
    setSearchText,
    selectedUser,
    setSelectedId,
    formTarget,
    setFormTarget,
    finishForm,
    getAssignedLounges,
  };
}
