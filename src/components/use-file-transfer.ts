import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFileTransfers, type FileTransfers } from '../api/file-transfers';
import { useServices } from '../context';
import type { TransferProgress, TransferRequest } from '../platform';

type TransferControls = Required<Pick<TransferRequest, 'signal' | 'onProgress'>>;

export interface FileTransfer<Input, Result> {
  mutation: UseMutationResult<Result, Error, Input>;
  /** Null until the first bytes have been transferred. */
  progress: TransferProgress | null;
  /** Aborts a running transfer, and clears the result or error of a finished one. */
  resetTransfer: () => void;
}

/** Runs `transferFile` as a mutation with progress. Leaving the screen aborts it. */
export function useFileTransfer<Input, Result>(
  transferFile: (
    transfers: FileTransfers,
    input: Input,
    controls: TransferControls,
  ) => Promise<Result>,
): FileTransfer<Input, Result> {
  const { language } = useTranslation().i18n;
  const { platform, client } = useServices();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(input: Input) {
      setProgress(null);
      controller.current = new AbortController();
      const controls = { signal: controller.current.signal, onProgress: setProgress };
      return transferFile(createFileTransfers({ platform, client, language }), input, controls);
    },
  });

  function resetTransfer(): void {
    controller.current?.abort();
    mutation.reset();
  }

  return { mutation, progress, resetTransfer };
}
