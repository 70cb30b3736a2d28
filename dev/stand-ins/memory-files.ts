import type { DownloadRequest, Files, LocalFile, UploadRequest } from '../../src/platform';
import { XLSX_MIME_TYPE } from '../../src/platform/files';

export interface MemoryFiles extends Files {
  downloadRequests: DownloadRequest[];
  uploadRequests: UploadRequest[];
  sharedFiles: LocalFile[];
  sharedTexts: string[];
  /** By default, every download succeeds. */
  setDownloadHandler(handler: Files['downloadFile']): void;
  /** By default, every upload rejects. */
  setUploadHandler(handler: Files['uploadFile']): void;
  /** Null cancels the picker. The default is `catalog.xlsx`. */
  setPickedFile(file: LocalFile | null): void;
}

function createFile(name: string): LocalFile {
  return { uri: `memory://files/${name}`, name, mimeType: XLSX_MIME_TYPE, sizeBytes: 1024 };
}

export function createMemoryFiles(): MemoryFiles {
  let pickedFile: LocalFile | null = createFile('catalog.xlsx');
  let handleDownload: Files['downloadFile'] = async ({ fileName }) => ({
    ok: true,
    file: createFile(fileName),
  });
  let handleUpload: Files['uploadFile'] = async ({ url }) => {
    throw new Error(`No upload handler is set for ${url}.`);
  };

  const files: MemoryFiles = {
    downloadRequests: [],
    uploadRequests: [],
    sharedFiles: [],
    sharedTexts: [],
    downloadFile(request) {
      files.downloadRequests.push(request);
      return handleDownload(request);
    },
    uploadFile(request) {
      files.uploadRequests.push(request);
      return handleUpload(request);
    },
    pickSpreadsheet: async () => pickedFile,
    async shareFile(file) {
      files.sharedFiles.push(file);
    },
    async shareText(text) {
      files.sharedTexts.push(text);
    },
    setDownloadHandler(handler) {
      handleDownload = handler;
    },
    setUploadHandler(handler) {
      handleUpload = handler;
    },
    setPickedFile(file) {
      pickedFile = file;
    },
  };
  return files;
}
