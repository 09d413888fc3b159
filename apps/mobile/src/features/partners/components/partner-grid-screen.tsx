import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SearchField } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

type PartnerGridScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  action?: ReactNode;
  searchText: string;
  onSearchTextChange: (text: string) => void;
}>;

/** The search field is in the header on tablets and below it on phones. */
export function PartnerGridScreen({
  action,
  searchText,
  onSearchTextChange,
  children,
  ...screenProps
}: PartnerGridScreenProps) {
  const { t } = useTranslation('partners');
  const { isTablet } = useLayout();
  const searchField = (
    <SearchField
      value={searchText}
      onChange={onSearchTextChange}
      placeholder={t('grid.search')}
      className={isTablet ? 'w-60' : undefined}
    />
  );

  return (
    <Screen
      {...screenProps}
      layout="fixed"
      actions={
        <>
          {isTablet && searchField}
          {action}
        </>
      }
    >
      {!isTablet && searchField}
      {children}
    </Screen>
  );
}

export function NoMatchingPartners() {
  const { t } = useTranslation('partners');
  return <EmptyState icon={SearchX} title={t('grid.noMatch')} message={t('grid.noMatchHint')} />;
}
