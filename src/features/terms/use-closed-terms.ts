import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getResponseData } from '../../api/get-response-data';
import type { Term } from '../../api/types';
import { useClient, useCurrentStore, useIsOnline, useShelfQuery } from '../../context';
import {
  compareText,
  type ClosedTermFilter,
  type ShelfIndex,
  type ShelfTerm,
} from '../../sync/shelf';

export interface ClosedTerms {
  /** The most recently closed first. */
  terms: readonly ShelfTerm[];
  /** `cached`: the server's history is unavailable, so `terms` covers only the last 7 days. */
  phase: 'loading' | 'cached' | 'hasMore' | 'complete';
  /** Loads the next page, or repeats the request that failed. */
  loadMore(): void;
}

/** Cached terms win over downloaded ones, because they include this phone's unsent changes. */
function mergeTerms(shelf: ShelfIndex, filter: ClosedTermFilter, downloaded: Term[]): ShelfTerm[] {
  const uncachedTerms = downloaded
    .filter(({ id }) => !shelf.data.terms.has(id))
    .flatMap((term) => shelf.evaluateTerm(term) ?? []);
  return [...shelf.getClosedTerms(filter), ...uncachedTerms].sort((left, right) =>
    compareText(right.term.closedAt ?? '', left.term.closedAt ?? ''),
  );
}

/** The store's removed and sold-out terms. Keep `filter` stable between renders. */
export function useClosedTerms(filter: ClosedTermFilter, pageSize: number): ClosedTerms {
  const { api } = useClient();
  const storeId = useCurrentStore().id;
  const isOnline = useIsOnline();
  const { data, hasNextPage, isError, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['closedTerms', storeId, filter, pageSize],
    queryFn: ({ pageParam: cursor, signal }) => {
      const query = { ...filter, storeId, cursor, limit: pageSize };
      return getResponseData(api.GET('/terms', { params: { query }, signal }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
  });

  const selectTerms = useCallback(
    (shelf: ShelfIndex) => {
      const downloaded = data?.pages.flatMap((page) => page.terms) ?? [];
      const terms = mergeTerms(shelf, filter, downloaded);
      // Cached terms beyond the last page wait for their page, so that every page adds rows.
      const pageEnd = hasNextPage && isOnline ? downloaded.at(-1)?.closedAt : null;
      return pageEnd ? terms.filter(({ term }) => (term.closedAt ?? '') >= pageEnd) : terms;
    },
    [data, filter, hasNextPage, isOnline],
  );

  function getPhase(): ClosedTerms['phase'] {
    if (isFetching) return 'loading';
    if (data && !hasNextPage) return 'complete';
    return isError || !isOnline ? 'cached' : 'hasMore';
  }

  return {
    terms: useShelfQuery(selectTerms),
    phase: getPhase(),
    loadMore: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
