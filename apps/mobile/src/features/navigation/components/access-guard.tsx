import { Redirect, Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { type Access, ACCESS, useCanAccess } from '../lib/access';

export function AccessGuard({ access, children }: PropsWithChildren<{ access: Access }>) {
  const canAccess = useCanAccess();
  return canAccess(access) ? children : <Redirect href="/" />;
}

function createGuardedLayout(access: Access) {
  return function GuardedLayout() {
    return (
      <AccessGuard access={access}>
        <Stack screenOptions={{ headerShown: false }} />
      </AccessGuard>
    );
  };
}

export const LoungeLayout = createGuardedLayout(ACCESS.lounge);
export const SupervisorLayout = createGuardedLayout(ACCESS.supervisor);
export const AdminLayout = createGuardedLayout(ACCESS.admin);
