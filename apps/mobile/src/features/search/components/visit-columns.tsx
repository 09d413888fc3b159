import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/ui';

type VisitColumnsProps = PropsWithChildren<{ auditTrail: ReactNode; hasTwoColumns: boolean }>;

/** Lays out `auditTrail` in a card beside `children`, or below them. */
export function VisitColumns({ auditTrail, hasTwoColumns, children }: VisitColumnsProps) {
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-8' : 'gap-5'}>
      <View className={hasTwoColumns ? 'flex-1 gap-5' : 'gap-5'}>{children}</View>
      {hasTwoColumns ? <Card className="w-[38%]">{auditTrail}</Card> : auditTrail}
    </View>
  );
}
