import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateOrder } from '@/shared/api';
import { Banner, ChipGroup, ListRow, Section, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import type { ImportPreview } from '../lib/use-csv-import';
import { IssueList } from './issue-list';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export type RowDescription = { title: string; subtitle: string; value: string };

type PreviewReportProps<Row> = {
  preview: ImportPreview<Row>;
  describeRow: (row: Row) => RowDescription;
  dateOrder: DateOrder | null | undefined;
  onDateOrderChange: (dateOrder: DateOrder) => void;
  isDisabled: boolean;
};

function SampleRows({ rows }: { rows: RowDescription[] }) {
  const { t } = useTranslation('imports');
  return (
    <Section title={t('preview.sample')}>
      {rows.map(({ value, ...texts }, index) => (
        <ListRow key={index} {...texts} trailing={<Text isTabular>{value}</Text>} />
      ))}
    </Section>
  );
}

export function PreviewReport<Row>({
  preview,
  describeRow,
  dateOrder,
  onDateOrderChange,
  isDisabled,
}: PreviewReportProps<Row>) {
  const { t } = useTranslation('imports');
  const { formatNumber, formatList } = useFormatters();
  const { rowCount, issueCount, issues, ignoredColumns } = preview;
  const hasAmbiguousDate = issues.some((issue) => issue.code === 'ambiguousDate');
  const needsOnlyDateOrder = issues.every((issue) => issue.code === 'ambiguousDate');

  return (
    <>
      <View className="gap-3">
        {issueCount === 0 ? (
          <Banner
            tone="success"
            message={t('preview.ready', { count: rowCount, total: formatNumber(rowCount) })}
          />
        ) : (
          <Banner
            tone={needsOnlyDateOrder ? 'warning' : 'danger'}
            title={t('preview.problems', { count: issueCount, total: formatNumber(issueCount) })}
            message={t(needsOnlyDateOrder ? 'preview.chooseOrder' : 'preview.fixFile')}
          />
        )}
        {ignoredColumns.length > 0 && (
          <Banner
            message={t('preview.ignored', {
              count: ignoredColumns.length,
              columns: formatList(ignoredColumns),
            })}
          />
        )}
      </View>
      {hasAmbiguousDate || dateOrder ? (
        <Section title={t('dateOrder.question')} className="gap-1">
          <ChipGroup
            label={t('dateOrder.question')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`dateOrder.${value}`) }))}
            value={dateOrder}
            onChange={onDateOrderChange}
            isDisabled={isDisabled}
          />
        </Section>
      ) : null}
      {issueCount === 0 ? (
        <SampleRows rows={preview.sampleRows.map(describeRow)} />
      ) : (
        <IssueList issues={issues} issueCount={issueCount} />
      )}
    </>
  );
}
