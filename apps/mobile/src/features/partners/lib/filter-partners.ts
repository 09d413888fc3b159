import type { Partner } from '@/shared/api';
import { matchesSearch } from '@/shared/lib/matches-search';

export function filterPartners<Item extends Pick<Partner, 'name' | 'code' | 'carrierAliases'>>(
  partners: readonly Item[],
  searchText: string,
): Item[] {
  return partners.filter(({ name, code, carrierAliases }) =>
    matchesSearch([name, code, ...carrierAliases].join(' '), searchText),
  );
}
