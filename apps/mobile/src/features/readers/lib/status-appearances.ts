import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';

import type { Tone } from '@/shared/components/ui';

import type { ReaderStatus } from './reader-context';

export const STATUS_APPEARANCES: Record<ReaderStatus, { icon: LucideIcon; tone: Tone }> = {
  connecting: { icon: BluetoothSearching, tone: 'neutral' },
  connected: { icon: Bluetooth, tone: 'success' },
  disconnected: { icon: BluetoothOff, tone: 'warning' },
};
