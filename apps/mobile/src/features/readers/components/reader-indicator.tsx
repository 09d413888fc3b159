import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge, IconTile } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';

import { useBluetoothReader } from '../lib/reader-context';
import { STATUS_APPEARANCES } from '../lib/status-appearances';

/** The header's link to Devices, shown while a reader is paired. On phones it is only an icon. */
export function ReaderIndicator() {
  const { t } = useTranslation('readers');
  const { isTablet } = useLayout();
  const openTab = useOpenTab();
  const { pairedReader } = useBluetoothReader();
  if (!pairedReader) return null;

  const label = t(`indicator.${pairedReader.status}`);
  const appearance = STATUS_APPEARANCES[pairedReader.status];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openTab('/devices')}
      className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
    >
      {isTablet ? <Badge {...appearance} label={label} /> : <IconTile {...appearance} size={32} />}
    </Pressable>
  );
}
