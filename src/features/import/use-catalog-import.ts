import { LIMITS } from '@shelfround/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import type { FileTransfers } from '../../api/file-transfers';
import { useFileTransfer, type FileTransfer } from '../../components';
import { useOpenStore, useServices, useShowToast } from '../../context';
import type { LocalFile, TransferRequest } from '../../platform';
import type { ImportResult } from './import-result';

interface ImportRequest {
  file: LocalFile;
  /** One id per picked file, so that confirming again after a lost response imports once. */
  clientOpId: string;
  dryRun: boolean;
}

type ImportTransfer = FileTransfer<ImportRequest, ImportResult>;

export interface CatalogImport {
  file: LocalFile | null;
  preview: ImportTransfer;
  confirmation: ImportTransfer;
  pickFile: () => void;
  retryPreview: () => void;
  confirmImport: () => void;
}

async function uploadCatalog(
  transfers: FileTransfers,
  { file, clientOpId, dryRun }: ImportRequest,
  controls: Pick<TransferRequest, 'signal' | 'onProgress'>,
): Promise<ImportResult> {
  // The server would refuse it too, but only after the upload.
  if ((file.sizeBytes ?? 0) > LIMITS.importBytes) throw new ApiError(413, 'import_too_large');
  const query = { clientOpId, dryRun: String(dryRun) };
  return transfers.uploadFile({ path: '/cards/import', query, file, ...controls });
}

export function useCatalogImport(): CatalogImport {
  const { t } = useTranslation();
  const { platform, client } = useServices();
  const { engine } = useOpenStore();
  const showToast = useShowToast();
  const [upload, setUpload] = useState<Omit<ImportRequest, 'dryRun'> | null>(null);
  const preview = useFileTransfer(uploadCatalog);
  const confirmation = useFileTransfer(uploadCatalog);

  function previewFile(file: LocalFile | null): void {
    if (!file) return;
    const nextUpload = { file, clientOpId: client.createId() };
    setUpload(nextUpload);
    confirmation.resetTransfer();
    preview.mutation.mutate({ ...nextUpload, dryRun: true });
  }

  function pickFile(): void {
    platform.files
      .pickSpreadsheet()
      .then(previewFile, () => showToast({ message: t('catalogImport.pickFailed') }));
  }

  function confirmImport(): void {
    if (!upload) return;
    confirmation.mutation.mutate(
      { ...upload, dryRun: false },
      { onSuccess: () => void engine.syncNow() },
    );
  }

  const file = upload?.file ?? null;
  return {
    file,
    preview,
    confirmation,
    pickFile,
    retryPreview: () => previewFile(file),
    confirmImport,
  };
}
