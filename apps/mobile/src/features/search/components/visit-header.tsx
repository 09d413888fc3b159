import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import type { VisitDetail } from '@/shared/api';
import { Badge, PartnerMark, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';

import { VerdictBadge } from './verdict-badge';

export function VisitHeader({ detail: { visit, partner } }: { detail: VisitDetail }) {
  const { t } = useTranslation(['search', 'common']);
  return (
    <View className="flex-row gap-4">
      <PartnerMark partner={partner} size={56} />
      <View className="flex-1 gap-1">
        <Text role="heading" variant="title">
          {formatCustomerName(visit.customerName)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text color="muted" className="mr-1 shrink">
            {joinDetails(partner?.name, t(`common:docTypes.${visit.docType}`))}
          </Text>
          <VerdictBadge verdict={visit.verdict} />
          {visit.state === 'open' && <Badge label={t('badges.inLounge')} />}
          {visit.capturedOffline && <Badge icon={CloudOff} label={t('badges.offline')} />}
        </View>
      </View>
    </View>
  );
}
