import type { TransferRequest, TransferResponse } from './files';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** POSTs `body` with XMLHttpRequest, because `fetch` reports no upload progress. */
export function postForm(
  { url, headers, onProgress, signal }: TransferRequest,
  body: FormData,
): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const createFailureHandler = (reason: string) => () =>
      reject(new Error(`The upload to ${url} ${reason}.`));
    if (signal?.aborted) return createFailureHandler('was aborted')();

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total, lengthComputable }) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: lengthComputable ? total : null });
    request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
    request.onerror = createFailureHandler('failed');
    request.ontimeout = createFailureHandler(`timed out after ${UPLOAD_TIMEOUT_MS} ms`);
    request.onabort = createFailureHandler('was aborted');
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);
    signal?.addEventListener('abort', abortRequest);
    request.send(body);
  });
}
