import { downloadBlob, postForm } from './http-transfer';

const REQUEST = { url: 'https://shelfround.test/file', headers: { Authorization: 'Bearer token' } };

type ProgressHandler = (event: { loaded: number; total: number }) => void;

function createFakeRequest() {
  const request = {
    status: 0,
    responseText: '',
    open: jest.fn(),
    send: jest.fn(),
    setRequestHeader: jest.fn(),
    abort: (): void => request.onabort(),
    upload: { onprogress: jest.fn() as ProgressHandler },
    onprogress: jest.fn() as ProgressHandler,
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
    onabort: jest.fn(),
  };
  return request;
}

let request: ReturnType<typeof createFakeRequest>;

beforeEach(() => {
  request = createFakeRequest();
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
});

it('sends the request headers', () => {
  void downloadBlob(REQUEST);

  expect(request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer token');
});

it('resolves a refused upload with its status and body', async () => {
  const response = postForm(REQUEST, new FormData());

  Object.assign(request, { status: 413, responseText: 'problem' }).onload();

  expect(await response).toEqual({ status: 413, bodyText: 'problem' });
});

it('reports the progress of an upload', () => {
  const onProgress = jest.fn();
  void postForm({ ...REQUEST, onProgress }, new FormData());

  request.upload.onprogress({ loaded: 10, total: 40 });

  expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 10, totalBytes: 40 });
});

it('reports no total for a streamed download', () => {
  const onProgress = jest.fn();
  void downloadBlob({ ...REQUEST, onProgress });

  request.onprogress({ loaded: 10, total: -1 });

  expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 10, totalBytes: null });
});

it.each(['onerror', 'ontimeout'] as const)('rejects after %s', async (handlerName) => {
  const response = downloadBlob(REQUEST);

  request[handlerName]();

  await expect(response).rejects.toThrow(REQUEST.url);
});

it('rejects when the signal aborts during the transfer', async () => {
  const controller = new AbortController();
  const response = downloadBlob({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
});

it('sends nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadBlob({ ...REQUEST, signal: controller.signal })).rejects.toThrow('aborted');

  expect(request.send).not.toHaveBeenCalled();
});
