import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n';

import { Text } from './text';

/** The trailing time of a row in a list that spans many days. */
export function DayAndTime({ instant, timeZone }: { instant: string; timeZone?: string }) {
  const { formatDate, formatTime } = useFormatters(timeZone);
  return (
    <View className="items-end gap-0.5">
      <Text isTabular>{formatTime(instant)}</Text>
      <Text variant="caption" color="muted">
        {formatDate(instant)}
      </Text>
    </View>
  );
}
