import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuditTimeline } from '@/features/audit/components/audit-timeline';
import { toApiError, type VisitDetail } from '@/shared/api';
import { Card, EmptyState, QueryState, Section } from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { useHasRole } from '@/store';

import type { useVisitDetail } from '../lib/use-visit-detail';
import { VisitActions } from './visit-actions';
import { AdmissionFacts, BillingFacts, DocumentFacts } from './visit-facts';
import { VisitHeader } from './visit-header';
import { VisitNotices } from './visit-notices';
import { VisitSkeleton } from './visit-skeleton';

function LoadedVisit({ detail, hasTwoColumns }: { detail: VisitDetail; hasTwoColumns: boolean }) {
  const { t } = useTranslation('search');
  const trail = (
    <Section title={t('visit.auditTrail')}>
      <AuditTimeline entries={detail.auditTrail} timeZone={detail.timezone} />
    </Section>
  );

  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-8' : 'gap-5'}>
      <View className={hasTwoColumns ? 'flex-1 gap-5' : 'gap-5'}>
        <VisitHeader detail={detail} />
        <VisitNotices detail={detail} />
        <VisitActions detail={detail} />
        <DocumentFacts detail={detail} />
        <AdmissionFacts detail={detail} />
        <BillingFacts detail={detail} />
      </View>
      {hasTwoColumns ? <Card className="w-[38%]">{trail}</Card> : trail}
    </View>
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
    <QueryState query={query} skeleton={<VisitSkeleton />}>
      {(detail) => <LoadedVisit detail={detail} hasTwoColumns={hasTwoColumns} />}
    </QueryState>
  );
}
