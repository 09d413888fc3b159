import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { EmptyState, QueryState, Screen } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { AgentTable } from '../components/agent-table';
import { DaySwitcher } from '../components/day-switcher';
import { HourlyChart } from '../components/hourly-chart';
import { PartnerShares, RefusalShares } from '../components/traffic-shares';
import { TrafficSkeleton } from '../components/traffic-skeleton';
import { TrafficTotals } from '../components/traffic-totals';
import { hasTraffic } from '../lib/chart-scale';
import { useTraffic } from '../lib/use-traffic';

export function TrafficScreen() {
  const { t } = useTranslation('traffic');
  const { isTablet } = useLayout();
  const { lounge, day, today, query, refreshProps, selectDay } = useTraffic();
  // Kept here because rotating a phone moves the switcher into the header, which remounts it.
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isToday = day === today;
  const daySwitcher = (
    <DaySwitcher
      day={day}
      today={today}
      onChange={selectDay}
      isPickerOpen={isPickerOpen}
      setIsPickerOpen={setIsPickerOpen}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={lounge.name}
      actions={isTablet && daySwitcher}
      {...refreshProps}
    >
      {!isTablet && daySwitcher}
      <QueryState
        query={query}
        skeleton={<TrafficSkeleton />}
        isEmpty={(report) => !report.hours.some(hasTraffic)}
        empty={
          <EmptyState
            icon={ChartColumn}
            title={t(isToday ? 'empty.today' : 'empty.pastDay')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => selectDay(addDays(day, -1)) }}
          />
        }
      >
        {(report) => (
          <>
            <TrafficTotals report={report} isToday={isToday} />
            <HourlyChart report={report} />
            <PartnerShares report={report} />
            <RefusalShares report={report} />
            <AgentTable agents={report.agents} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
