import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Dialog, FieldFrame, Select } from '@/shared/components/ui';

import { DayRangeFields } from './day-range-fields';
import type { DayRange, FilterChoice, FilterProps } from './types';

const ALL = '';
const MIN_SEARCHABLE_OPTION_COUNT = 12;

type ChoiceFieldProps<Filters> = {
  choice: FilterChoice<Filters>;
  value: unknown;
  onChange: (value: string | undefined) => void;
};

function ChoiceField<Filters>({ choice, value, onChange }: ChoiceFieldProps<Filters>) {
  const { t } = useTranslation('common');
  const props = {
    label: choice.label,
    options: [{ value: ALL, label: t('filters.all') }, ...choice.options],
    value: String(value ?? ALL),
    onChange: (nextValue: string) => onChange(nextValue === ALL ? undefined : nextValue),
  };
  if (choice.control === 'select') {
    return <Select {...props} isSearchable={props.options.length >= MIN_SEARCHABLE_OPTION_COUNT} />;
  }
  return (
    <FieldFrame label={choice.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}

/** Edits a copy of the filters, so the list reloads once, on Apply. */
export function FilterDialog<Filters extends DayRange>({
  filters,
  choices,
  today,
  onChange,
  onClose,
}: FilterProps<Filters> & { onClose: () => void }) {
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState(filters);

  function applyDraft() {
    onChange(draft);
    onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button variant="neutral" label={t('filters.reset')} onPress={() => setDraft({})} />
          <Button label={t('filters.apply')} onPress={applyDraft} className="min-w-28" />
        </>
      }
    >
      <DayRangeFields
        range={draft}
        today={today}
        onChange={(range) => setDraft({ ...draft, ...range })}
      />
      {choices.map((choice) => (
        <ChoiceField
          key={choice.name}
          choice={choice}
          value={draft[choice.name]}
          onChange={(value) => setDraft({ ...draft, [choice.name]: value })}
        />
      ))}
    </Dialog>
  );
}
