import type { CurrentUser, Role } from '@/shared/api';

const ROLE_RANKS: Record<Role, number> = { agent: 0, supervisor: 1, admin: 2 };

export function hasRole(user: CurrentUser | null, minimumRole: Role): boolean {
  return user !== null && ROLE_RANKS[user.role] >= ROLE_RANKS[minimumRole];
}
