import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { FieldRow } from '@/shared/components/form';
import { ChipGroup, DateInput, FieldFrame } from '@/shared/components/ui';

import type { DayRange } from './types';

const PRESET_DAY_COUNTS = [1, 7, 30];

type DayRangeFieldsProps = { range: DayRange; today: string; onChange: (range: DayRange) => void };

export function DayRangeFields({ range, today, onChange }: DayRangeFieldsProps) {
  const { t } = useTranslation('common');
  const presets = PRESET_DAY_COUNTS.map((count) => ({
    value: addDays(today, 1 - count),
    label: count === 1 ? t('filters.today') : t('filters.lastDays', { count }),
  }));

  return (
    <>
      <FieldFrame label={t('filters.dates')}>
        <ChipGroup
          label={t('filters.dates')}
          options={presets}
          value={range.toDay === today ? range.fromDay : null}
          onChange={(fromDay) => onChange({ fromDay, toDay: today })}
        />
      </FieldFrame>
      <FieldRow>
        <DateInput
          label={t('filters.from')}
          value={range.fromDay ?? ''}
          maxDay={range.toDay}
          isClearable
          onChange={(day) => onChange({ fromDay: day || undefined })}
        />
        <DateInput
          label={t('filters.to')}
          value={range.toDay ?? ''}
          minDay={range.fromDay}
          isClearable
          onChange={(day) => onChange({ toDay: day || undefined })}
        />
      </FieldRow>
    </>
  );
}
