import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import type { navigation } from '@/shared/i18n/locales/en/navigation';

import { type Access, ACCESS } from './access';

export type Destination = {
  /** The route file in `app/(signed-in)/(tabs)`. */
  name: keyof typeof navigation.destinations;
  icon: LucideIcon;
  access: Access;
  /** The section of the More screen. */
  group: keyof typeof navigation.groups;
};

/** In priority order: the first accessible ones fill the rail or tab bar, the rest go to More. */
export const DESTINATIONS: readonly Destination[] = [
  { name: 'desk', icon: ScanLine, access: ACCESS.lounge, group: 'desk' },
  { name: 'in-lounge', icon: Armchair, access: ACCESS.lounge, group: 'desk' },
  { name: 'flights', icon: PlaneTakeoff, access: ACCESS.lounge, group: 'desk' },
  { name: 'search', icon: Search, access: ACCESS.lounge, group: 'desk' },
  { name: 'traffic', icon: ChartColumn, access: ACCESS.supervisor, group: 'desk' },
  { name: 'review', icon: Flag, access: ACCESS.supervisor, group: 'desk' },
  { name: 'partners', icon: Handshake, access: ACCESS.admin, group: 'administration' },
  { name: 'billing', icon: ReceiptText, access: ACCESS.admin, group: 'administration' },
  { name: 'lounges', icon: Building2, access: ACCESS.admin, group: 'administration' },
  { name: 'users', icon: Users, access: ACCESS.admin, group: 'administration' },
  { name: 'audit', icon: ScrollText, access: ACCESS.admin, group: 'administration' },
  { name: 'accepted-partners', icon: BadgeCheck, access: ACCESS.lounge, group: 'desk' },
  { name: 'devices', icon: Bluetooth, access: ACCESS.lounge, group: 'device' },
  { name: 'sync', icon: RefreshCw, access: ACCESS.lounge, group: 'device' },
  { name: 'settings', icon: Settings, access: ACCESS.signedIn, group: 'device' },
];

export const MORE_DESTINATION: Destination = {
  name: 'more',
  icon: Ellipsis,
  access: ACCESS.signedIn,
  group: 'device',
};
