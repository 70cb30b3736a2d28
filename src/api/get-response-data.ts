import { NetworkError } from './errors';

/**
 * Returns the body of an `ApiClient` call, as in `getResponseData(api.GET('/users'))`. The client's
 * transport rejects on every failure, with an `ApiError` or a `NetworkError`.
 */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    const { data } = await call;
    return data as Data;
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new NetworkError('The response body is not valid JSON.', { cause: error });
  }
}
