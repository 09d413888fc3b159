import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ImportScreen } from '@/features/imports/components/import-screen';
import {
  useGetPartnerQuery,
  useImportVouchersMutation,
  usePreviewVoucherImportMutation,
} from '@/shared/api';
import { useFormatters } from '@/shared/i18n';

export function VoucherImportScreen() {
  const { t } = useTranslation('vouchers');
  const { formatDay } = useFormatters();
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const { currentData: partner } = useGetPartnerQuery({ partnerId });
  const [previewImport] = usePreviewVoucherImportMutation();
  const [importVouchers] = useImportVouchersMutation();

  return (
    <ImportScreen
      subject="vouchers"
      subtitle={partner?.name}
      requiredColumns={['code', 'validTo']}
      optionalColumns={['validFrom', 'uses']}
      previewFile={(csvUpload) => previewImport({ partnerId, csvUpload }).unwrap()}
      importFile={(csvUpload) => importVouchers({ partnerId, csvUpload }).unwrap()}
      describeRow={(row) => ({
        title: row.code,
        subtitle: `${formatDay(row.validFrom)} – ${formatDay(row.validTo)}`,
        value: t('list.usesLeft', { count: row.usesLeft }),
      })}
    />
  );
}
