import { View } from 'react-native';

import { Section, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

/** A fact without a value is left out. */
export type Fact = [label: string, value: string | null | undefined | false];

export function FactGrid({ title, facts }: { title: string; facts: Fact[] }) {
  const { isTablet } = useLayout();
  return (
    <Section title={title} className="border-b border-divider pb-5">
      <View className="flex-row flex-wrap gap-y-3">
        {facts.map(([label, value]) =>
          value ? (
            <View
              key={label}
              accessible
              className={isTablet ? 'w-1/3 pr-3' : 'min-w-[50%] max-w-full pr-3'}
            >
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          ) : null,
        )}
      </View>
    </Section>
  );
}
