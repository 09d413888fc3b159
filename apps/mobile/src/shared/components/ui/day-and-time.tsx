import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n';

import { Text } from './text';

type DayAndTimeProps = { instant: string; today: string; timeZone?: string };

/** The trailing time of a row in a list that spans many days. */
export function DayAndTime({ instant, today, timeZone }: DayAndTimeProps) {
  const { formatDate, formatTime } = useFormatters(timeZone);
  const isThisYear = instant.slice(0, 4) === today.slice(0, 4);
  return (
    <View className="items-end gap-0.5">
      <Text isTabular>{formatTime(instant)}</Text>
      <Text variant="caption" color="muted">
        {formatDate(instant, isThisYear ? 'short' : 'medium')}
      </Text>
    </View>
  );
}
