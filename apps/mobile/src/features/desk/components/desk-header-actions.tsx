import { memo } from 'react';

import { ReaderIndicator } from '@/features/readers/components/reader-indicator';
import { SyncIndicator } from '@/features/sync';
import { Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';
import { useNow } from '@/store';

const CLOCK_INTERVAL_MS = 5000;

function LoungeClock() {
  const { formatTime } = useFormatters();
  return (
    <Text variant="section" isTabular className="ml-2">
      {formatTime(useNow(CLOCK_INTERVAL_MS))}
    </Text>
  );
}

export const DeskHeaderActions = memo(function DeskHeaderActions() {
  const { isTablet } = useLayout();
  return (
    <>
      <ReaderIndicator />
      <SyncIndicator />
      {isTablet && <LoungeClock />}
    </>
  );
});
