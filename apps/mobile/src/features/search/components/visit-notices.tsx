import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { FlagReasonList } from '@/features/review/components/flag-reason-list';
import type { VisitDetail } from '@/shared/api';
import { Banner, Section } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

/** Explains the verdict, and any state that keeps the visit from being billed or changed. */
export function VisitNotices({ detail: { visit, billing, timezone } }: { detail: VisitDetail }) {
  const { t } = useTranslation(['search', 'desk']);
  const { formatDate, formatList, formatMonth } = useFormatters(timezone);
  const reasons = formatList(visit.reasons.map((reason) => t(`desk:reasons.${reason}.title`)));

  return (
    <>
      {visit.voidedAt ? (
        <Banner icon={Ban} title={t('visit.voidTitle')} message={visit.voidReason ?? ''} />
      ) : null}
      {visit.verdict === 'refused' && (
        <Banner
          tone="danger"
          title={t('visit.refusedBecause')}
          message={reasons || t('visit.refusedByAgent')}
        />
      )}
      {visit.overrideReason ? (
        <Banner
          tone="accent"
          icon={ShieldCheck}
          title={reasons ? t('visit.overrideOf', { reasons }) : t('visit.overrideReason')}
          message={visit.overrideReason}
        />
      ) : null}
      {visit.flagged && (
        <Section title={t('visit.flaggedTitle')}>
          <FlagReasonList visit={visit} timeZone={timezone} />
        </Section>
      )}
      {billing?.closedAt ? (
        <Banner
          icon={Lock}
          title={t('visit.lockedTitle', { month: formatMonth(billing.month) })}
          message={t('visit.lockedMessage', {
            statementNumber: billing.statementNumber,
            day: formatDate(billing.closedAt),
          })}
        />
      ) : null}
    </>
  );
}
