import { getDocumentAsync } from 'expo-document-picker';
import { writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { downloadBlob, readBlob } from '../http-transfer';
import { createNativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache', writeFile: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../http-transfer');

const files = createNativeFiles();

function downloadReport(fileName: string) {
  return files.downloadFile({ url: 'https://shelfround.test/reports', headers: {}, fileName });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(downloadBlob).mockResolvedValue({ ok: true, blob: { size: 2 } as Blob });
  jest.mocked(readBlob).mockResolvedValue('data:application/octet-stream;base64,UEs=');
});

describe('downloadFile', () => {
  it('writes the response to the cache directory', async () => {
    await downloadReport('report.xlsx');

    expect(writeFile).toHaveBeenCalledWith('/cache/report.xlsx', 'UEs=', 'base64');
  });

  it('writes no file for an error response', async () => {
    jest.mocked(downloadBlob).mockResolvedValue({ ok: false, status: 403, bodyText: 'problem' });

    await downloadReport('report.xlsx');

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('replaces path separators in the file name', async () => {
    expect(await downloadReport('../24/7.xlsx')).toMatchObject({ file: { name: '.._24_7.xlsx' } });
  });

  it('shortens a long file name and keeps its extension', async () => {
    expect(await downloadReport(`${'я'.repeat(200)}.xlsx`)).toMatchObject({
      file: { name: `${'я'.repeat(80)}.xlsx` },
    });
  });

  it('encodes the file name in the URI', async () => {
    expect(await downloadReport('Store #1.xlsx')).toMatchObject({
      file: { uri: 'file:///cache/Store%20%231.xlsx' },
    });
  });
});

describe('pickSpreadsheet', () => {
  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickSpreadsheet()).toBeNull();
  });

  it('supplies the MIME type that an Android upload needs when the provider has none', async () => {
    const asset = { uri: 'file:///cache/a.csv', name: 'a.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await files.pickSpreadsheet()).toMatchObject({ mimeType: 'application/octet-stream' });
  });
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await files.shareText('text');

  expect(Share.open).toHaveBeenCalledWith({ message: 'text', failOnCancel: false });
});
