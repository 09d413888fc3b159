import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui';

type PanelSectionProps = PropsWithChildren<{ title: string; error?: string }>;

/** A heading above a wrapping row of controls. */
export function PanelSection({ title, error, children }: PanelSectionProps) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="caption" color="muted" weight="semibold">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
      {error ? (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
