import type { User } from '@/shared/api';
import type { Tone } from '@/shared/components/ui';

export const STATUS_TONES = {
  active: 'success',
  disabled: 'neutral',
  invited: 'accent',
  resetSent: 'accent',
  expired: 'warning',
  notSent: 'danger',
} satisfies Record<string, Tone>;

export type UserStatus = keyof typeof STATUS_TONES;

export function getUserStatus({ active, hasPassword, invitation }: User, now: Date): UserStatus {
  if (!active) return 'disabled';
  if (!invitation || new Date(invitation.expiresAt) <= now) {
    return hasPassword ? 'active' : 'expired';
  }
  if (!invitation.sentAt) return 'notSent';
  return hasPassword ? 'resetSent' : 'invited';
}
