import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '@/shared/api';
import { DetailRow, Icon, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { describeReason } from '../lib/describe-reason';
import type { Admission } from '../lib/use-admission';
import { GuestControls } from './guest-controls';
import { TierChips } from './tier-chips';

export function ReasonList({ admission }: { admission: Admission }) {
  const { t } = useTranslation(['desk', 'common']);
  const format = useFormatters();
  const { reasons, assessment, rejection } = admission;
  return (
    <View>
      {reasons.map((reason) => (
        <View key={reason} accessible className="flex-row gap-3 border-b border-divider py-3">
          <Icon icon={CircleX} color="danger" size={24} />
          <View className="flex-1 gap-0.5">
            <Text variant="section" weight="semibold">
              {t(`reasons.${reason}.title`)}
            </Text>
            <Text color="muted">
              {describeReason(reason, assessment, rejection, { t, format })}
            </Text>
          </View>
        </View>
      ))}
      {assessment.earlierVisit && <EarlierVisitRow visit={assessment.earlierVisit} />}
    </View>
  );
}

function EarlierVisitRow({ visit }: { visit: Visit }) {
  const { t } = useTranslation('desk');
  const { formatTime } = useFormatters();
  const count = visit.guestsFree + visit.guestsPaid;
  const value = joinDetails(
    count > 0 ? t('lastAdmissions.guests', { count }) : t('result.noGuests'),
    visit.checkOutAt
      ? t('result.checkedOut', { time: formatTime(visit.checkOutAt) })
      : t('result.notCheckedOut'),
  );
  return <DetailRow label={t('result.earlierVisit')} value={value} />;
}

/** The terms of an eligible customer; for a refused one, only what can change the verdict. */
export function AdmissionTerms({ admission }: { admission: Admission }) {
  const { t } = useTranslation('desk');
  const { formatTime } = useFormatters();
  const { document, evaluation, contract, issuer, billedPartner } = admission.assessment;
  const isRefused = admission.outcome === 'refuse';
  const tierChips = evaluation.tierOptions.length > 0 && (
    <TierChips
      label={t('result.statusCard')}
      tiers={evaluation.tierOptions}
      value={document.tier}
      isDisabled={admission.pendingAction !== null}
      onChange={admission.changeTier}
      className="shrink"
    />
  );
  const contractRow = contract && (
    <DetailRow
      label={t('result.contract')}
      value={billedPartner === issuer ? contract.name : `${billedPartner?.name} · ${contract.name}`}
      hasDivider={!isRefused}
    />
  );

  if (isRefused) {
    return (
      <View>
        {tierChips && !admission.reasons.includes('duplicate') && (
          <View className="gap-2 pb-1 pt-4">
            <Text variant="label">
              {t(
                document.docType === 'boardingPass'
                  ? 'result.statusCardQuestion'
                  : 'result.tierQuestion',
              )}
            </Text>
            {tierChips}
          </View>
        )}
        {contractRow}
      </View>
    );
  }
  return (
    <View>
      {contractRow}
      <GuestControls {...admission.guestControls} />
      {tierChips && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-b border-divider py-2.5">
          <Text variant="label">{t('result.statusCard')}</Text>
          {tierChips}
        </View>
      )}
      <DetailRow
        label={t('result.stayUntil')}
        value={formatTime(evaluation.stayUntil)}
        hasDivider={false}
      />
    </View>
  );
}
