// File transfers use XMLHttpRequest, because `fetch` reports no upload progress.
import type { TransferRequest, TransferResponse } from './files';

const TRANSFER_TIMEOUT_MS = 5 * 60_000;

export type BlobResult = { ok: true; blob: Blob } | ({ ok: false } & TransferResponse);

/** With a `body` this is an upload (POST); without one it is a download (GET) into a Blob. */
function sendRequest(
  { url, headers, onProgress, signal }: TransferRequest,
  body?: FormData,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const rejectTransfer = (reason: string) => reject(new Error(`Request to ${url} ${reason}.`));
    if (signal?.aborted) return rejectTransfer('was aborted');

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = body ? 'text' : 'blob';
    request.timeout = TRANSFER_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    const progressSource = body ? request.upload : request;
    progressSource.onprogress = ({ loaded, total }: ProgressEvent) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: total > 0 ? total : null });
    request.onload = () => resolve(request);
    request.onerror = () => rejectTransfer('failed');
    request.ontimeout = () => rejectTransfer(`timed out after ${TRANSFER_TIMEOUT_MS} ms`);
    request.onabort = () => rejectTransfer('was aborted');
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);
    signal?.addEventListener('abort', abortRequest);
    request.send(body);
  });
}

/** React Native's Blob has no `text` or `arrayBuffer` method. */
export function readBlob(blob: Blob, method: 'readAsText' | 'readAsDataURL'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

export async function postForm(
  request: TransferRequest,
  body: FormData,
): Promise<TransferResponse> {
  const { status, responseText } = await sendRequest(request, body);
  return { status, bodyText: responseText };
}

export async function downloadBlob(request: TransferRequest): Promise<BlobResult> {
  const { status, response } = await sendRequest(request);
  if (status === 200) return { ok: true, blob: response };
  return { ok: false, status, bodyText: await readBlob(response, 'readAsText') };
}
