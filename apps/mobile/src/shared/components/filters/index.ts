export { ActiveFilters, hasFilters } from './active-filters';
export { FilterButton } from './filter-button';
export type { DayRange, FilterChoice, FilterProps } from './types';
