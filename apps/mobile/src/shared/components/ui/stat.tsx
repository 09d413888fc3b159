import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type StatProps = {
  label: string;
  value: string | number;
  accessory?: ReactNode;
  className?: string;
  testID?: string;
};

export function Stat({ label, value, accessory, ...props }: StatProps) {
  return (
    <View accessible {...props}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="figure">{value}</Text>
        {accessory}
      </View>
    </View>
  );
}
