import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';
import { files } from './files';

const mockFiles = new Map<string, unknown>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
    delete = () => mockFiles.clear();
    write = (content: unknown) => mockFiles.set(this.uri, content);
    text = async () => mockFiles.get(this.uri);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const bytes = new Uint8Array([1, 2, 3]);

describe('documents', () => {
  test('shares a cached file whose name cannot leave the export directory', async () => {
    await documents.shareFile({ name: '../May 2027.csv', mimeType: 'text/csv', bytes });

    const uri = 'file:///cache/exports/..-May-2027.csv';
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
    expect(mockFiles.get(uri)).toBe(bytes);
  });

  test('an export replaces the previous one', async () => {
    await documents.printPdf({ name: 'april.pdf', bytes });

    await documents.printPdf({ name: 'may.pdf', bytes });

    expect([...mockFiles.keys()]).toEqual(['file:///cache/exports/may.pdf']);
  });

  test('closing the iOS print dialog is not an error', async () => {
    const cancellation = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValueOnce(cancellation);

    await expect(documents.printHtml('<p>Voucher</p>')).resolves.toBeUndefined();
  });

  test('any other print failure is reported', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing failed'));

    await expect(documents.printHtml('<p>Voucher</p>')).rejects.toThrow('Printing failed');
  });
});

describe('files', () => {
  test('reads the picked file as text', async () => {
    const asset = { uri: 'file:///cache/copy', name: 'vouchers.csv', size: 4, lastModified: 0 };
    mockFiles.set(asset.uri, 'code');
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    const file = await files.pickCsvFile();

    expect([file?.name, await file?.readText()]).toEqual(['vouchers.csv', 'code']);
  });

  test('a cancelled picker returns null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickCsvFile()).toBeNull();
  });
});
