import { useLocalSearchParams, useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPartnerQuery } from '@/shared/api';
import { HeaderAction, QueryState, Screen } from '@/shared/components/ui';

import { IssueDialog } from '../components/issue-dialog';
import { VoucherList } from '../components/voucher-list';

export function VouchersScreen() {
  const { t } = useTranslation('vouchers');
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const router = useRouter();
  const partnerQuery = useGetPartnerQuery({ partnerId });
  const partner = partnerQuery.currentData;
  const [isIssuing, setIsIssuing] = useState(false);
  const issueAction = { icon: Plus, label: t('issue.title'), onPress: () => setIsIssuing(true) };

  const actions = partner && (
    <>
      <HeaderAction
        icon={FileUp}
        variant="neutral"
        label={t('list.import')}
        onPress={() => router.push(`/partners/${partnerId}/vouchers/import`)}
      />
      <HeaderAction variant="primary" {...issueAction} />
    </>
  );

  return (
    <Screen title={t('list.title')} subtitle={partner?.name} actions={actions} layout="fixed">
      {partner ? (
        <VoucherList partner={partner} issueAction={issueAction} />
      ) : (
        <QueryState query={partnerQuery}>{() => null}</QueryState>
      )}
      {partner && isIssuing && (
        <IssueDialog partner={partner} onClose={() => setIsIssuing(false)} />
      )}
    </Screen>
  );
}
