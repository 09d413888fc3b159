import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type Contract, type PartnerOverview, useListLoungesQuery } from '@/shared/api';
import { Badge, Button, EmptyState, Icon, Section, Text, type Tone } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { type ContractPhase, getContractPhase, getExpiryWarning } from '../lib/contract-dates';
import { usePolicyText } from '../lib/use-policy-text';
import { ExpiryBadge } from './expiry-badge';

const PHASE_ORDER: ContractPhase[] = ['active', 'upcoming', 'draft', 'expired'];
const PHASE_TONES: Record<ContractPhase, Tone> = {
  active: 'success',
  upcoming: 'accent',
  draft: 'neutral',
  expired: 'neutral',
};

type ContractListProps = { partner: PartnerOverview; today: string };
type ContractRowProps = ContractListProps & { contract: Contract; loungeNames: string[] };

function ContractRow({ contract, partner, today, loungeNames }: ContractRowProps) {
  const { t } = useTranslation('partners');
  const { formatDay, formatList, formatMoney } = useFormatters();
  const { describePolicy } = usePolicyText();
  const router = useRouter();
  const phase = getContractPhase(contract, today);
  const dayCount = getExpiryWarning(contract, partner.contracts, today);
  const dates = `${formatDay(contract.validFrom)} – ${formatDay(contract.validTo)}`;

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/contracts/${contract.id}`)}
      className="gap-1 border-b border-divider py-3.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text variant="label" className="shrink">
            {contract.name}
          </Text>
          {dayCount === null ? (
            <Badge tone={PHASE_TONES[phase]} label={t(`phases.${phase}`)} />
          ) : (
            <ExpiryBadge dayCount={dayCount} />
          )}
        </View>
        <Text variant="label" isTabular>
          {formatMoney(contract.visitRate, contract.currency)}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </View>
      <Text color={phase === 'expired' ? 'muted' : 'ink'}>{describePolicy(contract)}</Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {joinDetails(dates, formatList(loungeNames))}
      </Text>
    </Pressable>
  );
}

export function ContractList({ partner, today }: ContractListProps) {
  const { t } = useTranslation('partners');
  const router = useRouter();
  const { data: lounges = [] } = useListLoungesQuery();
  const contracts = PHASE_ORDER.flatMap((phase) =>
    partner.contracts.filter((contract) => getContractPhase(contract, today) === phase),
  );
  const addAction = {
    icon: Plus,
    label: t('detail.addContract'),
    onPress: () => router.push(`/contracts/new?partnerId=${partner.id}`),
  };

  if (contracts.length === 0) {
    return (
      <EmptyState
        icon={FilePenLine}
        title={t('detail.noContracts')}
        message={t('detail.noContractsHint')}
        action={addAction}
      />
    );
  }
  return (
    <Section title={t('detail.contracts')} action={<Button variant="tonal" {...addAction} />}>
      {contracts.map((contract) => (
        <ContractRow
          key={contract.id}
          contract={contract}
          partner={partner}
          today={today}
          loungeNames={lounges
            .filter((lounge) => contract.loungeIds.includes(lounge.id))
            .map((lounge) => lounge.name)}
        />
      ))}
    </Section>
  );
}
