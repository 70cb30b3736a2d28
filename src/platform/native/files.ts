import { getDocumentAsync } from 'expo-document-picker';
import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type {
  DownloadRequest,
  DownloadResult,
  Files,
  LocalFile,
  TransferResponse,
  UploadRequest,
} from '..';
import { XLSX_MIME_TYPE } from '../files';
import { downloadBlob, postForm, readBlob } from '../http-transfer';

/** Some Android file providers label a .csv file as an Excel or a binary file. */
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** At most 255 bytes in UTF-8, the limit of both file systems, for letters of up to 3 bytes. */
const MAX_FILE_NAME_LENGTH = 85;

/** Keeps the end of a long name, where the extension is. */
function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_')];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('');
}

// react-native-fs has its own downloader, but that one discards the body of an error response.
async function downloadFile({ fileName, ...request }: DownloadRequest): Promise<DownloadResult> {
  const result = await downloadBlob(request);
  if (!result.ok) return result;

  const name = sanitizeFileName(fileName);
  const dataUrl = await readBlob(result.blob, 'readAsDataURL');
  const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
  // Android can share only files that are in the cache directory.
  await writeFile(`${CachesDirectoryPath}/${name}`, base64, 'base64');

  const uri = `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`;
  return { ok: true, file: { uri, name, mimeType: XLSX_MIME_TYPE, sizeBytes: result.blob.size } };
}

function uploadFile({ file, ...request }: UploadRequest): Promise<TransferResponse> {
  const body = new FormData();
  // React Native's XMLHttpRequest streams such a part from disk. The DOM types don't describe it.
  body.append('file', { uri: file.uri, name: file.name, type: file.mimeType } as unknown as Blob);
  return postForm(request, body);
}

async function pickSpreadsheet(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
  if (!assets?.[0]) return null;
  const { uri, name, mimeType, size } = assets[0];
  return { uri, name, mimeType: mimeType ?? 'application/octet-stream', sizeBytes: size ?? null };
}

export function createNativeFiles(): Files {
  return {
    downloadFile,
    uploadFile,
    pickSpreadsheet,
    async shareFile({ uri, mimeType }) {
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
