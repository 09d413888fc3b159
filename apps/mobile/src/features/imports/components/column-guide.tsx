import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Section, Text } from '@/shared/components/ui';

import { COLUMN_EXAMPLES, type ColumnName } from '../lib/columns';

export type ColumnGuideProps = { requiredColumns: ColumnName[]; optionalColumns: ColumnName[] };

export function ColumnGuide({ requiredColumns, optionalColumns }: ColumnGuideProps) {
  const { t } = useTranslation('imports');
  return (
    <Section
      title={t('guide.title')}
      action={
        <Text variant="caption" color="muted">
          {t('guide.example')}
        </Text>
      }
    >
      {[...requiredColumns, ...optionalColumns].map((column) => (
        <ListRow
          key={column}
          title={t(`columns.${column}.title`)}
          subtitle={t(`columns.${column}.hint`)}
          trailing={<Text color="muted">{COLUMN_EXAMPLES[column]}</Text>}
          badge={
            requiredColumns.includes(column) && <Badge tone="accent" label={t('guide.required')} />
          }
        />
      ))}
    </Section>
  );
}
