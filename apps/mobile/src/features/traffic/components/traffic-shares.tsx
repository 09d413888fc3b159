import { useTranslation } from 'react-i18next';

import type { TrafficReport } from '@/shared/api';
import { PartnerMark, Section } from '@/shared/components/ui';
import { ensureContrast, useColors } from '@/shared/theme';

import { ShareList } from './share-list';

export function PartnerShares({ report }: { report: TrafficReport }) {
  const { t } = useTranslation('traffic');
  const colors = useColors();
  if (report.partners.length === 0) return null;

  const shares = report.partners.map(({ partner, admissionCount }) => ({
    key: partner?.code ?? 'none',
    label: partner?.name ?? t('noPartner'),
    count: admissionCount,
    color: partner ? ensureContrast(partner.colour, colors.control) : colors.muted,
    mark: <PartnerMark partner={partner} />,
  }));
  return (
    <Section title={t('byPartner')}>
      <ShareList shares={shares} total={report.admissionCount} />
    </Section>
  );
}

export function RefusalShares({ report }: { report: TrafficReport }) {
  const { t } = useTranslation(['traffic', 'desk']);
  const colors = useColors();
  if (report.refusals.length === 0) return null;

  const shares = report.refusals.map(({ reason, refusalCount }) => ({
    key: reason ?? 'none',
    label: reason ? t(`desk:reasons.${reason}.title`) : t('noReason'),
    count: refusalCount,
    color: colors.danger,
  }));
  return (
    <Section title={t('refusalsByReason')}>
      <ShareList shares={shares} total={report.refusalCount} />
    </Section>
  );
}
