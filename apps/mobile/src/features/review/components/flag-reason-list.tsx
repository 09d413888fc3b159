import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EarlierVisit, Visit } from '@/shared/api';
import { Icon, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { mergeClasses } from '@/shared/lib/merge-classes';

import { type FlagReason, getFlagReasonTitle } from '../lib/flag-reasons';

type FlagReasonListProps = {
  visit: Visit;
  duplicateOf?: EarlierVisit | null;
  /** Defaults to the selected lounge's. */
  timeZone?: string;
  className?: string;
};

export function FlagReasonList({ visit, duplicateOf, timeZone, className }: FlagReasonListProps) {
  const { t } = useTranslation(['review', 'desk']);
  const { formatDateTime, formatDay } = useFormatters(timeZone);

  function describeCause(reason: FlagReason): string {
    if (reason === 'duplicate' && duplicateOf) {
      const time = formatDateTime(duplicateOf.checkInAt);
      return t('duplicateOf', { lounge: duplicateOf.loungeName, time });
    }
    return t(`causes.${reason}`, {
      fromAirport: visit.fromAirport,
      flightDay: formatDay(visit.flightDate),
      guestsFree: visit.guestsFree,
      guestAllowance: visit.guestAllowance,
      receivedAt: formatDateTime(visit.receivedAt),
    });
  }

  return (
    <View className={mergeClasses('gap-2', className)}>
      {visit.flagReasons.map((reason) => (
        <View key={reason} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon icon={Flag} color="warning" size={16} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="label" color="warning">
              {getFlagReasonTitle(t, reason)}
            </Text>
            <Text variant="caption" color="muted">
              {describeCause(reason)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
