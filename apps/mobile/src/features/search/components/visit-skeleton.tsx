import { View } from 'react-native';

import { HeadingSkeleton, ListSkeleton, Skeleton } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { VisitColumns } from './visit-columns';

const FACT_COUNT = 6;

function FactGridSkeleton() {
  const { isTablet } = useLayout();

  return (
    <View className="gap-5 border-b border-divider pb-6">
      <Skeleton className="h-4 w-28" />
      <View className="flex-row flex-wrap gap-y-5">
        {Array.from({ length: FACT_COUNT }, (_, index) => (
          <View key={index} className={isTablet ? 'w-1/3 gap-2' : 'w-1/2 gap-2'}>
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-4 w-2/3" />
          </View>
        ))}
      </View>
    </View>
  );
}

export function VisitSkeleton({ hasTwoColumns }: { hasTwoColumns: boolean }) {
  return (
    <VisitColumns hasTwoColumns={hasTwoColumns} auditTrail={<ListSkeleton rowCount={3} />}>
      <HeadingSkeleton />
      <FactGridSkeleton />
      <FactGridSkeleton />
    </VisitColumns>
  );
}
