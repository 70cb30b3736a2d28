import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../context';

/** A read that needs the server. After a failure it is repeated when the phone reconnects. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const isOnline = useIsOnline();
  const query = useQuery({ queryKey, queryFn });
  const retryFailedQuery = useEffectEvent(() => {
    if (query.isError) void query.refetch();
  });

  useEffect(() => {
    if (isOnline) retryFailedQuery();
  }, [isOnline]);

  return query;
}
