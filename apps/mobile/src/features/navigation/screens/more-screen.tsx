import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListRow, Screen, Section } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectLounge, selectReviewCount, useAppSelector } from '@/store';

import type { Destination } from '../lib/destinations';
import { useDestinations } from '../lib/use-destinations';

const GROUPS: Destination['group'][] = ['desk', 'administration', 'device'];

function DestinationRow({ name, icon }: Destination) {
  const { t } = useTranslation('navigation');
  const reviewCount = useAppSelector(selectReviewCount);
  const openTab = useOpenTab();
  const { isTablet } = useLayout();
  const hasBadge = name === 'review' && reviewCount > 0;
  return (
    <ListRow
      title={t(`destinations.${name}.title`)}
      subtitle={t(`destinations.${name}.description`)}
      leading={<IconTile icon={icon} size={isTablet ? 48 : 40} />}
      trailing={hasBadge && <Badge tone="danger" label={String(reviewCount)} />}
      hasChevron
      className={isTablet ? 'min-h-20' : undefined}
      onPress={() => openTab(`/${name}`)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation('navigation');
  const lounge = useAppSelector(selectLounge);
  const { overflowDestinations } = useDestinations();

  // Rotating a phone can bring in the rail, which may have room for every destination.
  if (overflowDestinations.length === 0) return <Redirect href="/settings" />;
  return (
    <Screen title={t('destinations.more.title')} subtitle={lounge?.name} layout="form">
      {GROUPS.map((group) => {
        const destinations = overflowDestinations.filter((item) => item.group === group);
        if (destinations.length === 0) return null;
        return (
          <Section key={group} title={t(`groups.${group}`)}>
            {destinations.map((destination) => (
              <DestinationRow key={destination.name} {...destination} />
            ))}
          </Section>
        );
      })}
    </Screen>
  );
}
