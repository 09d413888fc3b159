import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrafficReport } from '@/shared/api';
import { Badge, Stat } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

type TotalsProps = { report: TrafficReport; isToday: boolean };

function WeekComparison({ report, isToday }: TotalsProps) {
  const { t } = useTranslation('traffic');
  const { formatPercent, formatWeekday } = useFormatters();
  if (report.previousWeekAdmissionCount === 0) return null;

  const percent = Math.round((report.admissionCount / report.previousWeekAdmissionCount - 1) * 100);
  const sign = percent > 0 ? '+' : percent < 0 ? '−' : '±';
  const label = t(isToday ? 'comparison.soFar' : 'comparison.wholeDay', {
    change: sign + formatPercent(Math.abs(percent) / 100),
    weekday: formatWeekday(report.day),
  });
  return <Badge label={label} tone={percent > 0 ? 'success' : 'neutral'} className="shrink" />;
}

export function TrafficTotals({ report, isToday }: TotalsProps) {
  const { t } = useTranslation('traffic');
  const { formatNumber } = useFormatters();
  const { isTablet, isWide } = useLayout();
  const tabletRowClasses = `flex-row flex-wrap gap-y-3 ${isWide ? 'gap-x-16' : 'gap-x-10'}`;

  return (
    <View className={isTablet ? tabletRowClasses : 'gap-3'}>
      <Stat
        label={t('admissions')}
        value={formatNumber(report.admissionCount)}
        accessory={<WeekComparison report={report} isToday={isToday} />}
      />
      <View className={isTablet ? tabletRowClasses : 'flex-row flex-wrap justify-between gap-3'}>
        <Stat label={t('peakOccupancy')} value={formatNumber(report.peakOccupancy)} />
        <Stat label={t('guests')} value={formatNumber(report.guestCount)} />
        <Stat label={t('refused')} value={formatNumber(report.refusalCount)} />
      </View>
    </View>
  );
}
