import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilesAdapter } from '../types';

/** Android file providers report any of these types for a `.csv` file. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export const files: FilesAdapter = {
  async pickCsvFile() {
    const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: asset.size ?? file.size, readText: () => file.text() };
  },
};
