export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the system does not report it. */
  sizeBytes: number | null;
}

export interface TransferProgress {
  transferredBytes: number;
  /** Null for a streamed response, which has no Content-Length. */
  totalBytes: number | null;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  onProgress?(progress: TransferProgress): void;
  /** Aborting rejects the transfer. */
  signal?: AbortSignal;
}

export interface DownloadRequest extends TransferRequest {
  /** The name that the share sheet shows. Characters that file systems reject are replaced. */
  fileName: string;
}

export interface UploadRequest extends TransferRequest {
  file: LocalFile;
}

export interface TransferResponse {
  status: number;
  bodyText: string;
}

/** `bodyText` holds the error response's body. */
export type DownloadResult = { ok: true; file: LocalFile } | ({ ok: false } & TransferResponse);

/** A transfer rejects on a network failure, a timeout or an abort, never on an HTTP status. */
export interface Files {
  /** GETs an .xlsx workbook and saves it in the cache directory. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** POSTs `file` as the multipart part `file`. */
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Opens the system picker for .xlsx and delimited text. Resolves to null when cancelled. */
  pickSpreadsheet(): Promise<LocalFile | null>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
