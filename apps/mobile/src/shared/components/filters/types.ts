import type { Option } from '@/shared/components/ui';

/** Days are `YYYY-MM-DD` and both are included. An undefined filter is not applied. */
export type DayRange = { fromDay?: string; toDay?: string };

/** A filter that takes one of `options`. */
export type FilterChoice<Filters> = {
  name: keyof Filters & string;
  label: string;
  options: Option[];
  control: 'chips' | 'select';
};

export type FilterProps<Filters extends DayRange> = {
  filters: Partial<Filters>;
  choices: FilterChoice<Filters>[];
  today: string;
  onChange: (filters: Partial<Filters>) => void;
};
