import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lounge } from '@/shared/api';
import { Badge, Card, Icon, LabelWithHint, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { mergeClasses } from '@/shared/lib/merge-classes';

type LoungeOptionProps = { lounge: Lounge; isCurrent: boolean; onPress: () => void };

export function LoungeOption({ lounge, isCurrent, onPress }: LoungeOptionProps) {
  const { t } = useTranslation('loungeSelect');
  const hasLocation = lounge.lat !== null;
  return (
    <Card
      onPress={onPress}
      className={mergeClasses('flex-row items-center gap-3 p-4', isCurrent && 'border-accent')}
    >
      <View
        className={mergeClasses(
          'h-12 w-14 items-center justify-center rounded-mark',
          hasLocation ? 'bg-accent-tint' : 'bg-control',
        )}
      >
        <Text weight="bold" color={hasLocation ? 'accent' : 'muted'} allowFontScaling={false}>
          {lounge.airportIata}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-32 flex-row">
          <LabelWithHint
            label={lounge.name}
            hint={joinDetails(
              lounge.terminal,
              hasLocation && t('seats', { count: lounge.capacity }),
            )}
          />
        </View>
        {isCurrent && <Badge tone="accent" label={t('current')} />}
        {!hasLocation && <Badge tone="warning" label={t('noLocation')} />}
      </View>
      {hasLocation && <Icon icon={ChevronRight} size={18} />}
    </Card>
  );
}
