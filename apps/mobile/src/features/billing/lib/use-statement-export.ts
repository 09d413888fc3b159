import { useState } from 'react';

import type { BillingPartner, Statement } from '@/shared/api';
import { useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { usePlatform } from '@/shared/platform';
import { downloadFile, useAppDispatch } from '@/store';

import { getStatementUrl } from './statement-api';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

export function useStatementExport(partner: BillingPartner, statement: Statement) {
  const dispatch = useAppDispatch();
  const { documents } = usePlatform();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [isExporting, setIsExporting] = useState(false);
  const { month, currency, partnerCode, statementNumber } = statement;

  async function exportFile(extension: keyof typeof MIME_TYPES, target: 'share' | 'print') {
    if (isExporting) return;
    setIsExporting(true);
    try {
      const url = getStatementUrl({ partnerId: partner.id, month, currency });
      const bytes = await dispatch(downloadFile({ url: `${url}/statement.${extension}` }));
      const name = `${partnerCode}-${month}-${currency}-${statementNumber ?? 'draft'}.${extension}`;
      if (target === 'print') await documents.printPdf({ name, bytes });
      else await documents.shareFile({ name, bytes, mimeType: MIME_TYPES[extension] });
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    } finally {
      setIsExporting(false);
    }
  }

  return {
    isExporting,
    sharePdf: () => exportFile('pdf', 'share'),
    printPdf: () => exportFile('pdf', 'print'),
    shareCsv: () => exportFile('csv', 'share'),
  };
}
