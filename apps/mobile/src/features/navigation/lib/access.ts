import type { Role } from '@/shared/api';
import { hasRole, selectLounge, selectUser, useAppSelector } from '@/store';

export type Access = { minimumRole: Role; needsLounge: boolean };

export const ACCESS = {
  signedIn: { minimumRole: 'agent', needsLounge: false },
  lounge: { minimumRole: 'agent', needsLounge: true },
  supervisor: { minimumRole: 'supervisor', needsLounge: true },
  admin: { minimumRole: 'admin', needsLounge: false },
} satisfies Record<string, Access>;

/** Returns a predicate for the current user and lounge. The server checks each request again. */
export function useCanAccess(): (access: Access) => boolean {
  const user = useAppSelector(selectUser);
  const hasLounge = useAppSelector((state) => selectLounge(state) !== null);
  return ({ minimumRole, needsLounge }) =>
    hasRole(user, minimumRole) && (hasLounge || !needsLounge);
}
