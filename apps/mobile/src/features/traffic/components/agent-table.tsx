import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AgentTraffic } from '@/shared/api';
import { Avatar, Section, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

const COLUMNS = ['admissions', 'overrides', 'manualEntries', 'deskFees'] as const;
const COLUMN_CLASSES = {
  admissions: 'w-[23%]',
  overrides: 'w-[22%]',
  manualEntries: 'w-[25%]',
  deskFees: 'w-[30%]',
};

function AgentRow({ agent }: { agent: AgentTraffic }) {
  const { t } = useTranslation('traffic');
  const { formatMoney, formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const fees = agent.deskFees.map(({ amount, currency }) => formatMoney(amount, currency));
  const values = {
    admissions: formatNumber(agent.admissionCount),
    overrides: formatNumber(agent.overrideCount),
    manualEntries: formatNumber(agent.manualEntryCount),
    deskFees: fees.join('\n') || t('noFees'),
  };
  const description = COLUMNS.map((column) => `${t(column)}: ${values[column]}`).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${agent.name}. ${description}`}
      className={`border-b border-divider ${isTablet ? 'flex-row items-center py-2.5' : 'gap-2 py-3'}`}
    >
      <View className={`flex-row items-center gap-3 ${isTablet ? 'w-1/3' : ''}`}>
        <Avatar name={agent.name} />
        <Text variant="label" numberOfLines={1} className="shrink">
          {agent.name}
        </Text>
      </View>
      <View className={isTablet ? 'flex-1 flex-row' : 'flex-row flex-wrap gap-y-2 pl-[52px]'}>
        {COLUMNS.map((column) => (
          <View key={column} className={isTablet ? `items-end ${COLUMN_CLASSES[column]}` : 'w-1/2'}>
            {!isTablet && (
              <Text variant="caption" color="muted">
                {t(column)}
              </Text>
            )}
            <Text variant="label" isTabular>
              {values[column]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function AgentTable({ agents }: { agents: AgentTraffic[] }) {
  const { t } = useTranslation('traffic');
  const { isTablet } = useLayout();
  if (agents.length === 0) return null;

  const headings = (
    <View aria-hidden className="w-2/3 flex-row">
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="caption"
          color="muted"
          className={`text-right ${COLUMN_CLASSES[column]}`}
        >
          {t(column)}
        </Text>
      ))}
    </View>
  );
  return (
    <Section title={t('byAgent')} action={isTablet && headings}>
      {agents.map((agent) => (
        <AgentRow key={agent.id} agent={agent} />
      ))}
    </Section>
  );
}
