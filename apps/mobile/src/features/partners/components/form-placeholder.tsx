import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState, Screen, Skeleton } from '@/shared/components/ui';

const SKELETON_FIELD_COUNT = 5;

type FormPlaceholderProps = { title: string; query: ComponentProps<typeof QueryState>['query'] };

/** Stands in for a form screen while its record loads, or when loading fails. */
export function FormPlaceholder({ title, query }: FormPlaceholderProps) {
  const { t } = useTranslation('common');
  const skeleton = (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-6">
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-3 w-24" />
          <Skeleton className="h-[52px] rounded-input" />
        </View>
      ))}
    </View>
  );
  return (
    <Screen title={title} layout="form">
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </Screen>
  );
}
