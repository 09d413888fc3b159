import { useRouter } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Contract, type PartnerOverview, useListLoungesQuery } from '@/shared/api';
import { Button, Card, EmptyState, Section } from '@/shared/components/ui';

import { type ContractPhase, getContractPhase } from '../lib/contract-dates';
import { CardRow, useCardRows } from './card-row';
import { ContractCard } from './contract-card';

const PHASE_ORDER: ContractPhase[] = ['active', 'upcoming', 'draft', 'expired'];
type ContractListProps = { partner: PartnerOverview; today: string };

export function ContractList({ partner, today }: ContractListProps) {
  const { t } = useTranslation('partners');
  const router = useRouter();
  const { data: lounges = [] } = useListLoungesQuery();
  const contracts = PHASE_ORDER.flatMap((phase) =>
    partner.contracts.filter((contract) => getContractPhase(contract, today) === phase),
  );
  const rows = useCardRows(contracts);
  const addAction = {
    icon: Plus,
    label: t('detail.addContract'),
    onPress: () => router.push(`/contracts/new?partnerId=${partner.id}`),
  };

  if (contracts.length === 0) {
    return (
      <Card className="grow">
        <EmptyState
          icon={FilePenLine}
          title={t('detail.noContracts')}
          message={t('detail.noContractsHint')}
          action={addAction}
        />
      </Card>
    );
  }
  function renderCard(contract: Contract) {
    const loungeNames = lounges
      .filter(({ id }) => contract.loungeIds.includes(id))
      .map(({ name }) => name);
    return (
      <ContractCard contract={contract} partner={partner} loungeNames={loungeNames} today={today} />
    );
  }

  return (
    <Section
      title={t('detail.contracts')}
      action={<Button variant="tonal" {...addAction} />}
      className="gap-2"
    >
      <View>
        {rows.map((row, rowIndex) => (
          <CardRow
            key={rowIndex}
            renderCell={(columnIndex) => row[columnIndex] && renderCard(row[columnIndex])}
          />
        ))}
      </View>
    </Section>
  );
}
