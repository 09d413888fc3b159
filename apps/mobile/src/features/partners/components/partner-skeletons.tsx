import { View } from 'react-native';

import { Card, HeadingSkeleton, Skeleton, SkeletonGroup } from '@/shared/components/ui';

import { CardRow } from './card-row';

const SKELETON_ROW_COUNT = 2;

function CardSkeleton() {
  return (
    <Card className="gap-5">
      <HeadingSkeleton />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-14 w-[88px]" />
        <Skeleton className="h-14 w-[88px]" />
      </View>
      <Skeleton className="mt-5 h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="mt-2 h-3 w-2/5" />
    </Card>
  );
}

export function CardGridSkeleton() {
  return (
    <SkeletonGroup className="flex-1 overflow-hidden">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <CardRow key={rowIndex} renderCell={() => <CardSkeleton />} />
      ))}
    </SkeletonGroup>
  );
}

export function PartnerSkeleton() {
  return (
    <SkeletonGroup className="gap-6">
      <Card className="gap-8">
        <HeadingSkeleton />
        <Skeleton className="h-4" />
        <Skeleton className="mb-4 h-4" />
      </Card>
      <Skeleton className="my-2 h-5 w-28" />
      <CardRow renderCell={() => <Skeleton className="h-56 rounded-card" />} />
    </SkeletonGroup>
  );
}
