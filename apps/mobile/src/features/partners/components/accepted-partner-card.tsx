import IdCard from 'lucide-react-native/icons/id-card';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PolicyContract } from '@/shared/api';
import { Card, Text } from '@/shared/components/ui';

import { trimSeconds } from '../lib/contract-dates';
import { listAcceptedDocTypes } from '../lib/doc-types';
import { joinList } from '../lib/text-lists';
import type { AcceptedPartner } from '../lib/use-accepted-partners';
import { usePolicyText } from '../lib/use-policy-text';
import { DocumentImages } from './document-images';
import { PartnerHeading } from './partner-heading';
import { TermLine } from './term-line';

type ContractTermsProps = { contract: PolicyContract; showsDocTypes: boolean };

function ContractTerms({ contract, showsDocTypes }: ContractTermsProps) {
  const { t } = useTranslation(['partners', 'common']);
  const { describeEligibility, describeAllowances } = usePolicyText();
  const docTypeNames = contract.docTypes.map((docType) => t(`common:docTypes.${docType}`));
  const cutoffTime = trimSeconds(contract.nextDayCutoffTime);

  return (
    <View className="gap-1 border-t border-divider py-2.5">
      <Text variant="label">{describeEligibility(contract)}</Text>
      {showsDocTypes && <TermLine icon={IdCard} text={joinList(docTypeNames)} />}
      <TermLine icon={Users} text={describeAllowances(contract)} />
      {cutoffTime ? (
        <TermLine icon={Moon} text={t('accepted.nextDay', { time: cutoffTime })} />
      ) : null}
    </View>
  );
}

export function AcceptedPartnerCard({ partner }: { partner: AcceptedPartner }) {
  const docTypes = listAcceptedDocTypes(partner.contracts);
  return (
    // Focusable, so that a keyboard can scroll the grid.
    <View accessible tabIndex={0} className="grow">
      <Card className="grow gap-4 pb-2.5">
        <PartnerHeading partner={partner} />
        <DocumentImages docTypes={docTypes} colour={partner.colour} />
        <View>
          {partner.contracts.map((contract) => (
            <ContractTerms
              key={contract.id}
              contract={contract}
              showsDocTypes={contract.docTypes.length < docTypes.length}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}
