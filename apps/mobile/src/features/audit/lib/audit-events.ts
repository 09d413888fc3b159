import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';

import type { AuditAction, AuditEntry } from '@/shared/api';
import type { Tone } from '@/shared/components/ui';

type Appearance = { icon: LucideIcon; tone: Tone };

const ACTION_APPEARANCES: Record<AuditAction, Appearance> = {
  create: { icon: Plus, tone: 'accent' },
  update: { icon: Pencil, tone: 'accent' },
  delete: { icon: Trash, tone: 'neutral' },
  admit: { icon: Check, tone: 'success' },
  refuse: { icon: X, tone: 'danger' },
  override: { icon: ShieldCheck, tone: 'warning' },
  checkout: { icon: LogOut, tone: 'neutral' },
  reopen: { icon: LogIn, tone: 'success' },
  void: { icon: Ban, tone: 'danger' },
  export: { icon: Share, tone: 'neutral' },
};

export function getEventAppearance({ entity, action }: AuditEntry): Appearance {
  if (entity === 'session') return { icon: action === 'create' ? LogIn : LogOut, tone: 'neutral' };
  return ACTION_APPEARANCES[action];
}

function hasChange(entry: AuditEntry, field: string): boolean {
  return entry.changes.some((change) => change.field === field);
}

/** The first entry of a visit holds all of its fields; later ones hold only what changed. */
export function isFirstVisitEntry(entry: AuditEntry): boolean {
  return hasChange(entry, 'checkInAt');
}

/** Several visit events share one action; their changes tell them apart. */
function findVisitEvent(entry: AuditEntry) {
  if (entry.entity !== 'visit' || isFirstVisitEntry(entry)) return null;
  const hasGuestChange = hasChange(entry, 'guestsFree') || hasChange(entry, 'guestsPaid');
  if (entry.action === 'checkout' && entry.userName === null) return 'automaticCheckOut';
  if (entry.action === 'override') return hasGuestChange ? 'guestOverride' : 'acceptance';
  if (entry.action === 'update' && !entry.reason) {
    return hasGuestChange ? 'guestAddition' : 'repricing';
  }
  return null;
}

export function describeEvent(entry: AuditEntry, t: TFunction<'audit'>): string {
  const { entity, action } = entry;
  const visitEvent = findVisitEvent(entry);
  if (visitEvent) return t(`visitEvents.${visitEvent}`);
  return t(`events.${entity}.${action}`, {
    defaultValue: `${t(`entities.${entity}`)}: ${t(`actions.${action}`)}`,
  });
}
