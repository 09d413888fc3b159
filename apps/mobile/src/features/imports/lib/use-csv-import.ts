import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CsvUpload,
  type DateOrder,
  type ImportResult,
  toApiError,
  type VoucherImportPreview,
} from '@/shared/api';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { usePlatform } from '@/shared/platform';

const MAX_FILE_MEGABYTES = 15;
const BYTES_PER_MEGABYTE = 1_000_000;

export type ImportPreview<Row> = Omit<VoucherImportPreview, 'sampleRows'> & { sampleRows: Row[] };

export type ImportRequests<Row> = {
  previewFile: (upload: CsvUpload) => Promise<ImportPreview<Row>>;
  importFile: (upload: CsvUpload) => Promise<ImportResult>;
};

/** Picks a file, previews it and imports it. `preview` always describes the current `upload`. */
export function useCsvImport<Row>(
  { previewFile, importFile }: ImportRequests<Row>,
  onImported: (result: ImportResult) => void,
) {
  const { t } = useTranslation('imports');
  const { files } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [upload, setUpload] = useState<CsvUpload | null>(null);
  const [preview, setPreview] = useState<ImportPreview<Row> | null>(null);
  const [activity, setActivity] = useState<'checking' | 'importing' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function checkUpload(nextUpload: CsvUpload) {
    setUpload(nextUpload);
    setPreview(null);
    setErrorMessage(null);
    setActivity('checking');
    try {
      setPreview(await previewFile(nextUpload));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setActivity(null);
  }

  async function chooseFile() {
    try {
      const file = await files.pickCsvFile();
      if (!file) return;
      if (file.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        setErrorMessage(t('file.tooLarge', { name: file.name, limit: MAX_FILE_MEGABYTES }));
        return;
      }
      await checkUpload({ fileName: file.name, content: await file.readText(), dateOrder: null });
    } catch {
      setErrorMessage(t('file.unreadable'));
    }
  }

  async function submitImport() {
    if (!upload) return;
    setErrorMessage(null);
    setActivity('importing');
    try {
      onImported(await importFile(upload));
    } catch (error) {
      // The stored data changed after the preview; a new preview names the rows concerned.
      if (toApiError(error).code === 'importRejected') await checkUpload(upload);
      else setErrorMessage(getErrorMessage(error));
    }
    setActivity(null);
  }

  return {
    upload,
    preview,
    activity,
    errorMessage,
    chooseFile,
    submitImport,
    recheckFile: () => upload && checkUpload(upload),
    setDateOrder: (dateOrder: DateOrder) => upload && checkUpload({ ...upload, dateOrder }),
  };
}
