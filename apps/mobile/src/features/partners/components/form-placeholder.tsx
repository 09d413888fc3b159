import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { FormSkeleton, QueryState, Screen } from '@/shared/components/ui';

type FormPlaceholderProps = {
  title: string;
  query: ComponentProps<typeof QueryState>['query'];
  hasTwoColumns?: boolean;
};

/** Replaces a form screen while its record loads, or when loading fails. */
export function FormPlaceholder({ title, query, hasTwoColumns }: FormPlaceholderProps) {
  const skeleton = (
    <View className="flex-row gap-10">
      {(hasTwoColumns ? [0, 1] : [0]).map((columnIndex) => (
        <View key={columnIndex} className="flex-1">
          <FormSkeleton fieldCount={6} />
        </View>
      ))}
    </View>
  );

  return (
    <Screen title={title} layout={hasTwoColumns ? 'scroll' : 'form'}>
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </Screen>
  );
}
