import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/ui';

type SearchEmptyStateProps = { hasText: boolean; hasFilters: boolean; onClearFilters: () => void };

export function SearchEmptyState({ hasText, hasFilters, onClearFilters }: SearchEmptyStateProps) {
  const { t } = useTranslation(['search', 'common']);
  if (!hasText && !hasFilters) {
    return <EmptyState icon={Search} title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('noMatches.title')}
      message={t(hasFilters ? 'noMatches.withFilters' : 'noMatches.message')}
      action={
        hasFilters ? { label: t('common:filters.clear'), onPress: onClearFilters } : undefined
      }
    />
  );
}
