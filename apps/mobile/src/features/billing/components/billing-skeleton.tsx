import { View } from 'react-native';

import { HeadingSkeleton, ListSkeleton, Skeleton } from '@/shared/components/ui';

export function OverviewSkeleton() {
  return (
    <View className="flex-1 gap-4 overflow-hidden">
      <View className="flex-row gap-8">
        {['w-40', 'w-24'].map((widthClass) => (
          <View key={widthClass} className="gap-2 py-1">
            <Skeleton className="h-3 w-20" />
            <Skeleton className={`h-7 ${widthClass}`} />
          </View>
        ))}
      </View>
      <ListSkeleton />
    </View>
  );
}

export function StatementSkeleton() {
  return (
    <View className="flex-1 gap-5">
      <HeadingSkeleton />
      <OverviewSkeleton />
    </View>
  );
}
