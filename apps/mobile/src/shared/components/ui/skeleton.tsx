import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

const TITLE_WIDTH_CLASSES = ['w-2/5', 'w-1/2', 'w-1/3'];

/** A placeholder block; `className` gives it the size and shape of the content it stands for. */
export function Skeleton({ className, style }: Pick<ViewProps, 'className' | 'style'>) {
  return <View className={mergeClasses('rounded-lg bg-divider/60', className)} style={style} />;
}

/** Screen readers announce the blocks inside it as one loading indicator. */
export function SkeletonGroup(props: Pick<ViewProps, 'children' | 'className'>) {
  const { t } = useTranslation('common');
  return <View accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

export function ListSkeleton({ rowCount = 8 }: { rowCount?: number }) {
  return (
    <SkeletonGroup className="shrink overflow-hidden">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3 border-b border-divider">
          <Skeleton className="h-10 w-10 rounded-mark" />
          <View className="flex-1 gap-2">
            <Skeleton
              className={`h-3.5 ${TITLE_WIDTH_CLASSES[index % TITLE_WIDTH_CLASSES.length]}`}
            />
            <Skeleton className="h-3 w-1/4" />
          </View>
          <Skeleton className="h-3.5 w-12" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  return (
    <SkeletonGroup className="gap-6">
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-3 w-24" />
          <Skeleton className="h-[52px] rounded-input" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** A mark beside a title and a subtitle. */
export function HeadingSkeleton() {
  return (
    <View className="flex-row items-center gap-4">
      <Skeleton className="h-14 w-14 rounded-input" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-5 w-1/2 max-w-64" />
        <Skeleton className="h-3.5 w-1/3 max-w-40" />
      </View>
    </View>
  );
}
