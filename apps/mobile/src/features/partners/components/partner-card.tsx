import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PartnerOverview } from '@/shared/api';
import { Badge, Card, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useColors } from '@/shared/theme';

import { getEarliestExpiryWarning, listActiveContracts } from '../lib/contract-dates';
import { listAcceptedDocTypes } from '../lib/doc-types';
import { DocumentImages } from './document-images';
import { ExpiryBadge } from './expiry-badge';
import { PartnerHeading } from './partner-heading';

const MAX_LISTED_CONTRACT_COUNT = 3;

type PartnerCardProps = { partner: PartnerOverview; today: string };

function StatusBadge({ partner, today }: PartnerCardProps) {
  const { t } = useTranslation('partners');
  if (!partner.active) return <Badge label={t('inactive')} />;
  const dayCount = getEarliestExpiryWarning(partner.contracts, today);
  return dayCount === null ? null : <ExpiryBadge dayCount={dayCount} />;
}

export function PartnerCard({ partner, today }: PartnerCardProps) {
  const { t } = useTranslation('partners');
  const { formatMoney, formatNumber } = useFormatters();
  const { muted } = useColors();
  const router = useRouter();
  const contracts = listActiveContracts(partner.contracts, today);
  const unlistedCount = contracts.length - MAX_LISTED_CONTRACT_COUNT;
  const colour = partner.active ? partner.colour : muted;
  const visitCount = partner.monthVisitCount;

  return (
    <Card className="grow gap-4" onPress={() => router.push(`/partners/${partner.id}`)}>
      <PartnerHeading
        maxNameLines={2}
        partner={{ ...partner, colour }}
        badge={<StatusBadge partner={partner} today={today} />}
      />
      {contracts.length > 0 ? (
        <DocumentImages docTypes={listAcceptedDocTypes(contracts)} colour={colour} />
      ) : (
        <View className="min-h-20 items-center justify-center rounded-mark border border-dashed border-divider">
          <Text color="muted">{t('grid.noActiveContract')}</Text>
        </View>
      )}
      <View className="grow">
        {contracts.slice(0, MAX_LISTED_CONTRACT_COUNT).map((contract) => (
          <View key={contract.id} className="flex-row gap-3 border-t border-divider py-2.5">
            <Text variant="label" numberOfLines={2} className="flex-1">
              {contract.name}
            </Text>
            <Text color="muted" isTabular>
              {formatMoney(contract.visitRate, contract.currency)}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && (
          <Text variant="caption" color="accent" weight="semibold">
            {t('grid.moreContracts', { count: unlistedCount })}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted" className="-mt-2">
        {t('grid.monthVisits', { count: visitCount, total: formatNumber(visitCount) })}
      </Text>
    </Card>
  );
}
