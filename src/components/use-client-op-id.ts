import { useRef } from 'react';
import { useClient } from '../context';

/**
 * Returns a function that gives the `clientOpId` for submitting `values` to the server. Repeating
 * the same values repeats the id, so a retry is applied once; changed values get a new id.
 */
export function useClientOpId(): (values: unknown) => string {
  const client = useClient();
  const lastSubmission = useRef<{ valuesJson: string; clientOpId: string } | null>(null);
  return (values) => {
    const valuesJson = JSON.stringify(values);
    if (lastSubmission.current?.valuesJson !== valuesJson) {
      lastSubmission.current = { valuesJson, clientOpId: client.createId() };
    }
    return lastSubmission.current.clientOpId;
  };
}
