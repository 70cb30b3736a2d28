import type { Files, LocalFile } from '../../src/platform';
import { downloadBlob, postForm } from '../../src/platform/http-transfer';
import { pickBrowserFile } from './pick-browser-file';

function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

/** Sharing a file downloads it, and sharing text passes it to `onShareText`. */
export function createBrowserFiles(onShareText: (text: string) => void): Files {
  return {
    async downloadFile({ fileName, ...request }) {
      const result = await downloadBlob(request);
      return result.ok ? { ok: true, file: createLocalFile(result.blob, fileName) } : result;
    },
    async uploadFile({ file, ...request }) {
      const body = new FormData();
      body.append('file', await (await fetch(file.uri)).blob(), file.name);
      return postForm(request, body);
    },
    async pickSpreadsheet() {
      const file = await pickBrowserFile('.xlsx,.csv,.tsv,.txt');
      return file && createLocalFile(file, file.name);
    },
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
    shareText: async (text) => onShareText(text),
  };
}
