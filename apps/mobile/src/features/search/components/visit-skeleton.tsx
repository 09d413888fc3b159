import { View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/shared/components/ui';

const FACT_COUNT = 9;

export function VisitSkeleton() {
  return (
    <View className="gap-8">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-14 w-14 rounded-input" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-6 w-1/2" />
          <Skeleton className="h-4 w-1/3" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-y-6">
        {Array.from({ length: FACT_COUNT }, (_, index) => (
          <View key={index} className="w-1/3 gap-2">
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        ))}
      </View>
      <ListSkeleton rowCount={2} />
    </View>
  );
}
