import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, DetailRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';
import type { LocationFix } from '@/shared/platform';

import { isAccurateFix, LOUNGE_RADIUS_METERS, MAX_ACCURACY_METERS } from '../lib/use-location-fix';
import { AccuracyDiagram } from './accuracy-diagram';

const NO_VALUE = '–';
const QUALITY_TONES = { searching: 'neutral', coarse: 'warning', accurate: 'success' } as const;

function getQuality(fix: LocationFix | null): keyof typeof QUALITY_TONES {
  if (!fix) return 'searching';
  return isAccurateFix(fix) ? 'accurate' : 'coarse';
}

function formatCoordinate(degrees: number | undefined): string {
  return degrees === undefined ? NO_VALUE : `${degrees.toFixed(5)}°`;
}

export function FixCard({ fix }: { fix: LocationFix | null }) {
  const { t } = useTranslation('loungeSelect', { keyPrefix: 'location' });
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const quality = getQuality(fix);
  const formatMeters = (meters: number) => t('meters', { meters: formatNumber(Math.ceil(meters)) });

  return (
    <Card className={isTablet ? 'flex-row items-center gap-8 p-6' : 'gap-4'}>
      <AccuracyDiagram fix={fix} />
      <View className={isTablet ? 'flex-1' : undefined}>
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
