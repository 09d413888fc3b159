import { View } from 'react-native';

import { Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';

export function AirportMark({ code, isLarge = false }: { code: string; isLarge?: boolean }) {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center bg-brand',
        isLarge ? 'size-16 rounded-input' : 'size-11 rounded-mark',
      )}
    >
      <Text
        variant={isLarge ? 'section' : 'caption'}
        weight="bold"
        color="white"
        allowFontScaling={false}
      >
        {code}
      </Text>
    </View>
  );
}
