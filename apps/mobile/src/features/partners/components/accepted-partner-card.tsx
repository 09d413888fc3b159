import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { listAcceptedDocTypes } from '../lib/doc-types';
import type { AcceptedPartner } from '../lib/use-accepted-partners';
import { usePolicyText } from '../lib/use-policy-text';
import { DocumentImages } from './document-images';
import { PartnerHeading } from './partner-heading';

export function AcceptedPartnerCard({ partner }: { partner: AcceptedPartner }) {
  const { t } = useTranslation(['partners', 'common']);
  const { formatList } = useFormatters();
  const { describeEligibility, describeAllowances } = usePolicyText();
  const docTypes = listAcceptedDocTypes(partner.contracts);

  return (
    <Card className="grow gap-4 pb-2.5">
      <PartnerHeading partner={partner} />
      <DocumentImages docTypes={docTypes} colour={partner.colour} />
      <View>
        {partner.contracts.map((contract) => (
          <View key={contract.id} className="gap-0.5 border-t border-divider py-2.5">
            <Text variant="label">{describeEligibility(contract)}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                docTypes.length > 1
                  ? formatList(
                      contract.docTypes.map((docType) => t(`common:docTypes.${docType}`)),
                      'or',
                    )
                  : null,
                describeAllowances(contract),
                contract.nextDayCutoffTime &&
                  t('accepted.nextDay', { time: contract.nextDayCutoffTime.slice(0, 5) }),
              )}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
