import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentsAdapter, NamedFile } from '../types';

/**
 * Android reads the file after the print or share call has resolved, so it cannot be deleted then.
 * Exports hold customer data: each one replaces the previous.
 */
function writeExportFile({ name, bytes }: NamedFile): string {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name.replace(/[^\w.-]+/g, '-'));
  file.create();
  file.write(bytes);
  return file.uri;
}

/** iOS rejects when the print dialog is closed without printing. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function printDocument(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

export const documents: DocumentsAdapter = {
  printHtml: (html) => printDocument({ html }),
  printPdf: async (file) => printDocument({ uri: writeExportFile(file) }),
  shareFile: async (file) => shareAsync(writeExportFile(file), { mimeType: file.mimeType }),
};
