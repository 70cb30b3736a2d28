import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getResponseData } from '../../api/get-response-data';
import { useClient, useIsOnline } from '../../context';
import type { CardValues } from './card-values';

export type LookupStatus = 'pending' | 'found' | 'notFound';

/**
 * Prefills the empty fields of `form` from the product lookup, while the form is already usable.
 * Any failure counts as not found. Returns null when there is no `barcode` to look up.
 */
export function useProductLookup(
  barcode: string | undefined,
  { getValues, setValue }: UseFormReturn<CardValues>,
): LookupStatus | null {
  const { api } = useClient();
  const isOnline = useIsOnline();
  const { data: product, isLoading } = useQuery({
    queryKey: ['lookup', barcode],
    queryFn: ({ signal }) =>
      getResponseData(
        api.GET('/lookup/{barcode}', { params: { path: { barcode: barcode ?? '' } }, signal }),
      ),
    enabled: barcode !== undefined && isOnline,
    gcTime: 0,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!product) return;
    for (const name of ['title', 'plu', 'photoUrl'] as const) {
      const value = product[name];
      if (value && !getValues(name)) setValue(name, value);
    }
  }, [product, getValues, setValue]);

  if (barcode === undefined) return null;
  if (product) return 'found';
  return isLoading ? 'pending' : 'notFound';
}
