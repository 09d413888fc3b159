import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, DetailRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';
import type { LocationFix } from '@/shared/platform';

import { isAccurateFix, LOUNGE_RADIUS_METERS, MAX_ACCURACY_METERS } from '../lib/use-location-fix';
import { AccuracyDiagram } from './accuracy-diagram';

const NO_VALUE = '–';
const COORDINATE_DECIMALS = 5;
const QUALITY_TONES = { searching: 'neutral', coarse: 'warning', accurate: 'success' } as const;

function getQuality(fix: LocationFix | null): keyof typeof QUALITY_TONES {
  if (!fix) return 'searching';
  return isAccurateFix(fix) ? 'accurate' : 'coarse';
}

export function FixCard({ fix }: { fix: LocationFix | null }) {
  const { t } = useTranslation('loungeSelect', { keyPrefix: 'location' });
  const { formatDecimal, formatNumber } = useFormatters();
  const { isTablet, isWide } = useLayout();
  const quality = getQuality(fix);
  const formatMeters = (meters: number) => t('meters', { meters: formatNumber(Math.ceil(meters)) });
  const formatCoordinate = (degrees?: number) =>
    degrees === undefined ? NO_VALUE : `${formatDecimal(degrees.toFixed(COORDINATE_DECIMALS))}°`;

  return (
    <Card
      className={mergeClasses(isTablet ? 'gap-8 p-8' : 'gap-4', isWide && 'flex-row items-center')}
    >
      <AccuracyDiagram fix={fix} size={isTablet ? 340 : 200} />
      <View className={isWide ? 'flex-1' : undefined}>
        <Text variant="caption" color="muted">
          {t('accuracy', { limit: formatMeters(MAX_ACCURACY_METERS) })}
        </Text>
        <View aria-live="polite" className="mb-2 flex-row flex-wrap items-center gap-x-3">
          <Text variant="display">
            {fix?.accuracy == null ? NO_VALUE : `±${formatMeters(fix.accuracy)}`}
          </Text>
          <Badge tone={QUALITY_TONES[quality]} label={t(`quality.${quality}`)} />
        </View>
        <DetailRow label={t('latitude')} value={formatCoordinate(fix?.latitude)} />
        <DetailRow label={t('longitude')} value={formatCoordinate(fix?.longitude)} />
        <DetailRow
          label={t('radius')}
          value={formatMeters(LOUNGE_RADIUS_METERS)}
          hasDivider={false}
        />
      </View>
    </Card>
  );
}
