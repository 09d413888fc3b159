import { useRouter } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PartnerOverview, useListVouchersQuery } from '@/shared/api';
import { Card, DetailRow, IconTile, ListRow } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

import { listActiveContracts } from '../lib/contract-dates';
import { listAcceptedDocTypes } from '../lib/doc-types';
import { joinList } from '../lib/text-lists';
import { DocumentImages } from './document-images';
import { PartnerHeading } from './partner-heading';

export function PartnerSummary({ partner, today }: { partner: PartnerOverview; today: string }) {
  const { t } = useTranslation('partners');
  const { formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const router = useRouter();
  const voucherCount = useListVouchersQuery({ partnerId: partner.id, limit: 1 }).data?.totalCount;
  const docTypes = listAcceptedDocTypes(listActiveContracts(partner.contracts, today));
  const { carrierAliases, cardPrefixes, monthVisitCount } = partner;
  const linkClasses = isTablet ? 'flex-1' : undefined;

  return (
    <Card className="gap-4 pb-2">
      <View className={isTablet ? 'flex-row items-center gap-4' : 'gap-4'}>
        <View className={isTablet ? 'flex-1' : undefined}>
          <PartnerHeading partner={partner} />
        </View>
        {docTypes.length > 0 && <DocumentImages docTypes={docTypes} colour={partner.colour} />}
      </View>
      <View className="border-t border-divider">
        <DetailRow label={t('detail.codes')} value={joinList([partner.code, ...carrierAliases])} />
        {cardPrefixes.length > 0 && (
          <DetailRow label={t('detail.cardPrefixes')} value={joinList(cardPrefixes)} />
        )}
        <View className={isTablet ? 'flex-row gap-10' : undefined}>
          <ListRow
            leading={<IconTile icon={Ticket} />}
            title={t('detail.vouchers')}
            subtitle={
              voucherCount
                ? t('detail.voucherCount', {
                    count: voucherCount,
                    total: formatNumber(voucherCount),
                  })
                : t('detail.vouchersHint')
            }
            hasChevron
            hasDivider={!isTablet}
            className={linkClasses}
            onPress={() => router.push(`/partners/${partner.id}/vouchers`)}
          />
          <ListRow
            leading={<IconTile icon={Receipt} />}
            title={t('detail.billing')}
            subtitle={t('grid.monthVisits', {
              count: monthVisitCount,
              total: formatNumber(monthVisitCount),
            })}
            hasChevron
            hasDivider={false}
            className={linkClasses}
            onPress={() => router.push(`/billing/${partner.id}`)}
          />
        </View>
      </View>
    </Card>
  );
}
