import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/shared/api';
import { HeaderAction, useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { usePlatform } from '@/shared/platform';
import { downloadFile, useAppDispatch } from '@/store';

import type { SearchParams } from '../lib/search-api';

type ExportButtonProps = { params: SearchParams; today: string; isDisabled: boolean };

export function ExportButton({ params, today, isDisabled }: ExportButtonProps) {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const { documents } = usePlatform();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [isExporting, setIsExporting] = useState(false);

  async function exportResult() {
    setIsExporting(true);
    try {
      const bytes = await dispatch(downloadFile({ url: '/search/export', params }));
      await documents.shareFile({ name: `visits-${today}.csv`, mimeType: 'text/csv', bytes });
    } catch (error) {
      const isTooLarge = toApiError(error).code === 'exportTooLarge';
      showSnackbar({ message: isTooLarge ? t('export.tooLarge') : getErrorMessage(error) });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <HeaderAction
      icon={Share}
      variant="neutral"
      label={t('export.action')}
      isBusy={isExporting}
      isDisabled={isDisabled}
      onPress={exportResult}
    />
  );
}
