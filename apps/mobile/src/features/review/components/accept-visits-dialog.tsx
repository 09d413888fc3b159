import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptVisitsMutation, type Visit } from '@/shared/api';
import { ReasonDialog } from '@/shared/components/form';
import { Banner, ChipGroup, FieldFrame, useSnackbar } from '@/shared/components/ui';
import { useLounge } from '@/store';

import { COMPLIMENTARY } from '../lib/use-contract-options';

const OWN_CONTRACT = 'ownContract';

type AcceptVisitsDialogProps = { visits: Visit[]; onClose: () => void };

export function AcceptVisitsDialog({ visits, onClose }: AcceptVisitsDialogProps) {
  const { t } = useTranslation('review');
  const lounge = useLounge();
  const showSnackbar = useSnackbar();
  const [acceptVisits] = useAcceptVisitsMutation();
  const [optionValue, setOptionValue] = useState<string>(OWN_CONTRACT);
  const isComplimentary = optionValue === COMPLIMENTARY;
  const unbillableCount = isComplimentary ? 0 : visits.filter((visit) => !visit.contractId).length;
  const title = t('bulk.action', { count: visits.length });

  async function submitAcceptance(reason: string) {
    const bulkAcceptance = { visitIds: visits.map(({ id }) => id), reason, isComplimentary };
    await acceptVisits({ loungeId: lounge.id, bulkAcceptance }).unwrap();
    showSnackbar({ message: t('accept.done', { count: visits.length }) });
  }

  return (
    <ReasonDialog
      title={title}
      submitLabel={title}
      isSubmitDisabled={unbillableCount > 0}
      messages={t('errors', { returnObjects: true })}
      onSubmit={submitAcceptance}
      onClose={onClose}
    >
      <FieldFrame
        label={t('billTo')}
        hint={t(isComplimentary ? 'bulk.complimentaryEffect' : 'bulk.billedEffect')}
      >
        <ChipGroup
          label={t('billTo')}
          options={[
            { value: OWN_CONTRACT, label: t('bulk.ownContract') },
            { value: COMPLIMENTARY, label: t('complimentary.label') },
          ]}
          value={optionValue}
          onChange={setOptionValue}
        />
      </FieldFrame>
      {unbillableCount > 0 && (
        <Banner tone="warning" message={t('bulk.withoutContract', { count: unbillableCount })} />
      )}
    </ReasonDialog>
  );
}
