import { useRouter } from 'expo-router';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contract, PartnerOverview } from '@/shared/api';
import { Badge, Card, Icon, Text, type Tone } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { type ContractPhase, getContractPhase, getExpiryWarning } from '../lib/contract-dates';
import { usePolicyText } from '../lib/use-policy-text';
import { ExpiryBadge } from './expiry-badge';
import { TermLine } from './term-line';

const PHASE_TONES: Record<ContractPhase, Tone> = {
  active: 'success',
  upcoming: 'accent',
  draft: 'neutral',
  expired: 'neutral',
};

function ContractPrices({ contract, isExpired }: { contract: Contract; isExpired: boolean }) {
  const { t } = useTranslation('partners');
  const { formatMoney } = useFormatters();

  return (
    <View className="flex-row flex-wrap gap-x-6 gap-y-2">
      {(['visitRate', 'guestFee'] as const).map((field) => (
        <View key={field}>
          <Text variant="caption" color="muted">
            {t(`contract.${field}`)}
          </Text>
          <Text variant="title" color={isExpired ? 'muted' : 'ink'}>
            {formatMoney(contract[field], contract.currency)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type ContractCardProps = {
  contract: Contract;
  partner: PartnerOverview;
  loungeNames: string[];
  today: string;
};

export function ContractCard({ contract, partner, loungeNames, today }: ContractCardProps) {
  const { t } = useTranslation('partners');
  const { formatDay, formatList } = useFormatters();
  const { describePolicy } = usePolicyText();
  const router = useRouter();
  const phase = getContractPhase(contract, today);
  const dayCount = getExpiryWarning(contract, partner.contracts, today);

  return (
    <Card className="grow gap-3" onPress={() => router.push(`/contracts/${contract.id}`)}>
      <View className="grow gap-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <Text variant="section" className="shrink">
              {contract.name}
            </Text>
            {dayCount === null ? (
              <Badge tone={PHASE_TONES[phase]} label={t(`phases.${phase}`)} />
            ) : (
              <ExpiryBadge dayCount={dayCount} />
            )}
          </View>
          <Icon icon={ChevronRight} size={18} />
        </View>
        <Text color={phase === 'expired' ? 'muted' : 'ink'}>{describePolicy(contract)}</Text>
      </View>
      <ContractPrices contract={contract} isExpired={phase === 'expired'} />
      <View className="gap-1 border-t border-divider pt-3">
        <TermLine
          icon={CalendarIcon}
          text={`${formatDay(contract.validFrom)} – ${formatDay(contract.validTo)}`}
        />
        {loungeNames.length > 0 && <TermLine icon={MapPin} text={formatList(loungeNames)} />}
      </View>
    </Card>
  );
}
