import { getSheetValues, loadWorkbook } from '../support/workbook';
import type { ApiClient, ApiResponse } from '../support';

export interface ReportQuery {
  type: string;
  storeId: string;
  from?: string;
  to?: string;
}

/** The period defaults to the week from the test clock's date. */
export function requestReport(
  client: ApiClient,
  query: ReportQuery,
  language?: string,
): Promise<ApiResponse> {
  return client.inject({
    url: '/reports',
    query: { from: '2027-01-10', to: '2027-01-17', ...query },
    headers: language ? { 'accept-language': language } : {},
  });
}

/** Returns each sheet as one object per row, keyed by the headers. */
export async function readReport(
  client: ApiClient,
  query: ReportQuery,
  language?: string,
): Promise<Record<string, unknown>[][]> {
  const response = await requestReport(client, query, language);
  const { worksheets } = await loadWorkbook(response.rawPayload);
  return worksheets
    .map(getSheetValues)
    .map(([headers, ...rows]) =>
      rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    );
}
