import { useTranslation } from 'react-i18next';

import { getCabinClass } from '@/domain/cabins';
import { formatFlightNumber } from '@/domain/normalization';
import type { VisitDetail } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import { useDocumentNumber } from '../lib/use-document-number';
import { type Fact, FactGrid } from './fact-grid';

type FactsProps = { detail: VisitDetail };

export function DocumentFacts({ detail: { visit, partner } }: FactsProps) {
  const { t } = useTranslation(['search', 'audit', 'desk']);
  const { formatDay } = useFormatters();
  const { flightNo, fromAirport, toAirport, cabin, frequentFlyerNumber } = visit;
  const facts: Fact[] = [
    [t(`desk:manualEntry.numbers.${visit.docType}`), useDocumentNumber(visit, partner)],
    [t('audit:fields.flightNo'), flightNo && formatFlightNumber(flightNo)],
    [t('audit:fields.flightDate'), flightNo && formatDay(visit.flightDate)],
    [t('visit.route'), fromAirport && toAirport && `${fromAirport} → ${toAirport}`],
    [
      t('audit:fields.cabin'),
      cabin && joinDetails(cabin, t(`desk:cabins.${getCabinClass(cabin)}`)),
    ],
    [t('audit:fields.seat'), visit.seat],
    [t('audit:fields.tier'), visit.tier],
    [
      t('visit.frequentFlyer'),
      frequentFlyerNumber && joinDetails(visit.frequentFlyerCarrier, frequentFlyerNumber),
    ],
  ];
  return <FactGrid title={t('visit.document')} facts={facts} />;
}

export function AdmissionFacts({ detail }: FactsProps) {
  const { t } = useTranslation(['search', 'audit']);
  const { formatDateTime } = useFormatters(detail.timezone);
  const { visit } = detail;
  const isRefused = visit.verdict === 'refused';
  const guests = joinDetails(
    visit.guestsFree > 0 ? t('visit.freeGuests', { count: visit.guestsFree }) : null,
    visit.guestsPaid > 0 ? t('visit.paidGuests', { count: visit.guestsPaid }) : null,
  );
  const facts: Fact[] = [
    [t('audit:fields.loungeId'), detail.loungeName],
    [t(isRefused ? 'audit:time' : 'audit:fields.checkInAt'), formatDateTime(visit.checkInAt)],
    [t('audit:fields.checkOutAt'), visit.checkOutAt && formatDateTime(visit.checkOutAt)],
    [t('audit:fields.stayUntil'), visit.state === 'open' && formatDateTime(visit.stayUntil)],
    [t('audit:fields.agentId'), detail.agentName],
    [t('audit:fields.approverId'), detail.approverName],
    [t('audit:fields.source'), t(`audit:values.${visit.source}`)],
    [t('visit.guests'), !isRefused && (guests || t('audit:none'))],
    [t('audit:fields.guestFeeType'), visit.guestFeeType && t(`audit:values.${visit.guestFeeType}`)],
  ];
  return <FactGrid title={t('visit.admission')} facts={facts} />;
}

export function BillingFacts({ detail: { visit, billing, contractName } }: FactsProps) {
  const { t } = useTranslation(['search', 'audit']);
  const { formatMoney, formatMonth } = useFormatters();
  if (visit.verdict === 'refused') return null;

  const charge = visit.flagged || visit.voidedAt ? null : billing;
  const month = charge && formatMonth(charge.month);
  // The server gives an agent no amount.
  const amount = charge?.amount ? formatMoney(charge.amount, charge.currency) : null;
  const facts: Fact[] = [
    [t('audit:fields.contractId'), contractName ?? t('audit:none')],
    [t('audit:fields.amount'), charge ? amount : t('visit.notBilled')],
    [t('audit:fields.month'), charge?.late ? t('visit.lateMonth', { month }) : month],
  ];
  return <FactGrid title={t('visit.billing')} facts={facts} />;
}
