import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

export type Share = { key: string; label: string; count: number; color: string; mark?: ReactNode };

type ShareRowProps = { share: Share; maxCount: number; total: number };

function ShareRow({ share, maxCount, total }: ShareRowProps) {
  const { formatNumber, formatPercent } = useFormatters();
  const { isTablet } = useLayout();
  return (
    <View
      accessible
      className="min-h-[60px] flex-row items-center gap-3 border-b border-divider py-2"
    >
      {share.mark}
      <View className={isTablet ? 'flex-1 flex-row items-center gap-3' : 'flex-1 gap-1.5'}>
        <Text variant="label" numberOfLines={2} className={isTablet ? 'w-[46%]' : undefined}>
          {share.label}
        </Text>
        <View className="h-2 grow rounded-full bg-divider/60">
          <View
            className="h-2 min-w-2 rounded-full"
            style={{ width: `${(100 * share.count) / maxCount}%`, backgroundColor: share.color }}
          />
        </View>
      </View>
      <Text variant="label" isTabular className="min-w-9 text-right">
        {formatNumber(share.count)}
      </Text>
      <Text color="muted" isTabular className="min-w-11 text-right">
        {formatPercent(share.count / total)}
      </Text>
    </View>
  );
}

/** Bars are relative to the largest share, percentages to `total`. */
export function ShareList({ shares, total }: { shares: Share[]; total: number }) {
  const { isWide } = useLayout();
  const maxCount = Math.max(...shares.map((share) => share.count));
  const rowCount = Math.ceil(shares.length / 2);
  const columns =
    isWide && shares.length > 1 ? [shares.slice(0, rowCount), shares.slice(rowCount)] : [shares];

  return (
    <View className="flex-row gap-10">
      {columns.map((column, index) => (
        <View key={index} className="flex-1">
          {column.map((share) => (
            <ShareRow key={share.key} share={share} maxCount={maxCount} total={total} />
          ))}
        </View>
      ))}
    </View>
  );
}
