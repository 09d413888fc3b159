import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { type EarlierVisit, useAcceptVisitMutation, type Visit } from '@/shared/api';
import { ReasonDialog } from '@/shared/components/form';
import { Banner, Select, Skeleton, useSnackbar } from '@/shared/components/ui';

import { isDuplicate } from '../lib/flag-reasons';
import { toContractId, useContractOptions } from '../lib/use-contract-options';
import { ContractsErrorBanner } from './contracts-error-banner';
import { FlagReasonList } from './flag-reason-list';

type AcceptVisitDialogProps = {
  visit: Visit;
  duplicateOf?: EarlierVisit | null;
  timeZone?: string;
  onClose: () => void;
};

export function AcceptVisitDialog({
  visit,
  duplicateOf,
  timeZone,
  onClose,
}: AcceptVisitDialogProps) {
  const { t } = useTranslation('review');
  const showSnackbar = useSnackbar();
  const [acceptVisit] = useAcceptVisitMutation();
  const { contracts, options, query } = useContractOptions(visit.id);
  // Billing a duplicate charges the partner twice, so it is never the default.
  const [optionValue, setOptionValue] = useState(isDuplicate(visit) ? null : visit.contractId);
  const selectedOption = options.find((option) => option.value === optionValue);
  const contract = contracts.find(({ id }) => id === optionValue);

  async function submitAcceptance(reason: string) {
    const contractId = optionValue && toContractId(optionValue);
    await acceptVisit({ visitId: visit.id, visitAcceptance: { reason, contractId } }).unwrap();
    showSnackbar({ message: t('accept.done', { count: 1 }) });
  }

  return (
    <ReasonDialog
      title={t('accept.title', { name: formatCustomerName(visit.customerName) })}
      submitLabel={t('accept.submit')}
      isSubmitDisabled={selectedOption === undefined}
      messages={t('errors', { returnObjects: true })}
      onSubmit={submitAcceptance}
      onClose={onClose}
    >
      <FlagReasonList
        visit={visit}
        duplicateOf={duplicateOf}
        timeZone={timeZone}
        className="rounded-input bg-control p-4"
      />
      {query.isLoading ? (
        <Skeleton className="h-24 w-full rounded-input" />
      ) : (
        <Select
          label={t('billTo')}
          hint={selectedOption?.description}
          options={options}
          value={optionValue}
          onChange={setOptionValue}
        />
      )}
      {query.isError && <ContractsErrorBanner onRetry={query.refetch} />}
      {contract && isDuplicate(visit) && (
        <Banner
          tone="warning"
          message={t('accept.billedAgain', { partner: contract.partnerName })}
        />
      )}
    </ReasonDialog>
  );
}
