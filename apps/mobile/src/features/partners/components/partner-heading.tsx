import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Partner } from '@/shared/api';
import { PartnerMark, Text } from '@/shared/components/ui';

type PartnerHeadingProps = {
  partner: Pick<Partner, 'name' | 'code' | 'colour' | 'kind'>;
  badge?: ReactNode;
  maxNameLines?: number;
};

export function PartnerHeading({ partner, badge, maxNameLines }: PartnerHeadingProps) {
  const { t } = useTranslation('partners');
  return (
    <View className="flex-row items-center gap-3">
      <PartnerMark partner={partner} size={52} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Text variant="section" numberOfLines={maxNameLines}>
            {partner.name}
          </Text>
          <Text variant="caption" color="muted">
            {t(`kinds.${partner.kind}`)}
          </Text>
        </View>
        {badge}
      </View>
    </View>
  );
}
