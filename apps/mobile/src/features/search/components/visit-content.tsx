import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AuditTimeline } from '@/features/audit/components/audit-timeline';
import { toApiError, type VisitDetail } from '@/shared/api';
import { EmptyState, QueryState, Section } from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { useHasRole } from '@/store';

import type { useVisitDetail } from '../lib/use-visit-detail';
import { VisitActions } from './visit-actions';
import { VisitColumns } from './visit-columns';
import { AdmissionFacts, BillingFacts, DocumentFacts } from './visit-facts';
import { VisitHeader } from './visit-header';
import { VisitNotices } from './visit-notices';
import { VisitSkeleton } from './visit-skeleton';

function LoadedVisit({ detail, hasTwoColumns }: { detail: VisitDetail; hasTwoColumns: boolean }) {
  const { t } = useTranslation('search');
  const auditTrail = (
    <Section title={t('visit.auditTrail')}>
      <AuditTimeline entries={detail.auditTrail} timeZone={detail.timezone} />
    </Section>
  );

  return (
    <VisitColumns auditTrail={auditTrail} hasTwoColumns={hasTwoColumns}>
      <VisitHeader detail={detail} />
      <VisitNotices detail={detail} />
      <VisitActions detail={detail} />
      <DocumentFacts detail={detail} />
      <AdmissionFacts detail={detail} />
      <BillingFacts detail={detail} />
    </VisitColumns>
  );
}

type VisitContentProps = { query: ReturnType<typeof useVisitDetail>; hasTwoColumns: boolean };

export function VisitContent({ query, hasTwoColumns }: VisitContentProps) {
  const { t } = useTranslation(['search', 'common']);
  const openTab = useOpenTab();
  const isAdmin = useHasRole('admin');

  // Billing and the audit log list the visits of every lounge, so an admin can arrive here.
  if (query.error && toApiError(query.error).code === 'loungeNotAssigned') {
    return (
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common:errors.forbidden.title')}
        message={t('visit.notAssigned')}
        action={
          isAdmin ? { label: t('visit.openUsers'), onPress: () => openTab('/users') } : undefined
        }
      />
    );
  }
  return (
    <QueryState query={query} skeleton={<VisitSkeleton hasTwoColumns={hasTwoColumns} />}>
      {(detail) => <LoadedVisit detail={detail} hasTwoColumns={hasTwoColumns} />}
    </QueryState>
  );
}
