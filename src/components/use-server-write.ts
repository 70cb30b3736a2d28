import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getResponseData } from '../api/get-response-data';
import type { ApiClient } from '../api/types';
import { useClient, useOpenStore, usePlatform } from '../context';
import { useClientOpId } from './use-client-op-id';

export type SendWrite<Input, Result> = (
  api: ApiClient,
  input: Input & { clientOpId: string },
) => Promise<{ data?: Result }>;

/**
 * A write that needs the server's answer. A retry with the same input is applied once. It succeeds
 * after the following sync, so the screen below already shows the change.
 */
export function useServerWrite<Input extends object, Result>(
  sendWrite: SendWrite<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const { api } = useClient();
  const { engine } = useOpenStore();
  const { haptics } = usePlatform();
  const getClientOpId = useClientOpId();
  return useMutation({
    mutationFn: (input) =>
      getResponseData(sendWrite(api, { ...input, clientOpId: getClientOpId(input) })),
    async onSuccess() {
      await engine.syncNow();
      haptics.playEffect('success');
    },
  });
}
