import { View } from 'react-native';

import { Card, ListSkeleton, Skeleton } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

const BAR_HEIGHT_PERCENTAGES = [20, 45, 70, 60, 40, 30, 50, 55, 35, 65, 45, 20];
const TOTAL_COUNT = 4;

export function TrafficSkeleton() {
  const { isTablet } = useLayout();
  return (
    <>
      <View className={isTablet ? 'flex-row gap-16' : 'flex-row justify-between'}>
        {Array.from({ length: TOTAL_COUNT }, (_, index) => (
          <View key={index} className="gap-2">
            <Skeleton className="h-3.5 w-16" />
            <Skeleton className="h-8 w-14" />
          </View>
        ))}
      </View>
      <Card className="h-[394px] gap-4">
        <Skeleton className="h-5 w-24" />
        <View className="flex-1 flex-row items-end justify-around">
          {BAR_HEIGHT_PERCENTAGES.map((height, index) => (
            <Skeleton key={index} className="w-[5%]" style={{ height: `${height}%` }} />
          ))}
        </View>
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
