import type { AppClient } from '../auth/types';
import type { DownloadRequest, LocalFile, PlatformServices, UploadRequest } from '../platform';
import { createResponseError, NetworkError } from './errors';

interface TransferDependencies {
  platform: Pick<PlatformServices, 'files' | 'serverUrl'>;
  client: Pick<AppClient, 'getAccessToken'>;
  /** Sent as `Accept-Language`. */
  language: string;
}

type ApiTransfer<Request> = Omit<Request, 'url' | 'headers'> & {
  path: string;
  query?: Record<string, string>;
};

/** Transfers that bypass the `ApiClient` to report progress. They reject with the same errors. */
export interface FileTransfers {
  downloadWorkbook(request: ApiTransfer<DownloadRequest>): Promise<LocalFile>;
  uploadFile<Result>(request: ApiTransfer<UploadRequest>): Promise<Result>;
}

function throwNetworkError(cause: unknown): never {
  throw new NetworkError('The file transfer got no valid response.', { cause });
}

export function createFileTransfers({
  platform,
  client,
  language,
}: TransferDependencies): FileTransfers {
  async function createTarget(path: string, query?: Record<string, string>) {
    return {
      url: platform.serverUrl + path + (query ? `?${new URLSearchParams(query)}` : ''),
      headers: {
        authorization: `Bearer ${await client.getAccessToken()}`,
        'accept-language': language,
      },
    };
  }

  return {
    async downloadWorkbook({ path, query, ...request }) {
      const target = await createTarget(path, query);
      const result = await platform.files
        .downloadFile({ ...request, ...target })
        .catch(throwNetworkError);
      if (!result.ok) throw createResponseError(result.status, result.bodyText);
      return result.file;
    },

    async uploadFile({ path, query, ...request }) {
      const target = await createTarget(path, query);
      const { status, bodyText } = await platform.files
        .uploadFile({ ...request, ...target })
        .catch(throwNetworkError);
      if (status !== 200) throw createResponseError(status, bodyText);
      try {
        return JSON.parse(bodyText);
      } catch (error) {
        return throwNetworkError(error);
      }
    },
  };
}
