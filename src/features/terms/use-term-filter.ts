import { useMemo, useState } from 'react';
import { useShelfQuery } from '../../context';
import type { TermFilter } from '../../sync/shelf';

export interface TermFilterState {
  filter: TermFilter;
  query: string;
  setFilter(filter: TermFilter): void;
  setQuery(query: string): void;
}

export function hasConditions(filter: TermFilter): boolean {
  return Object.values(filter).some((condition) => condition !== undefined);
}

/** Each new `requestedFilter` replaces the user's filter and clears the search. */
export function useTermFilter(requestedFilter: TermFilter | undefined): TermFilterState {
  const [appliedRequest, setAppliedRequest] = useState(requestedFilter);
  const [chosenFilter, setFilter] = useState(requestedFilter ?? {});
  const [query, setQuery] = useState('');
  if (requestedFilter && requestedFilter !== appliedRequest) {
    setAppliedRequest(requestedFilter);
    setFilter(requestedFilter);
    setQuery('');
  }

  // A deleted section or tag, or a tag of the previous store, stops filtering.
  const sectionId = useShelfQuery(
    ({ data }) => data.sections.get(chosenFilter.sectionId ?? '')?.id,
  );
  const tagId = useShelfQuery(({ data }) => data.tags.get(chosenFilter.tagId ?? '')?.id);
  const filter = useMemo(
    () => ({ ...chosenFilter, sectionId, tagId }),
    [chosenFilter, sectionId, tagId],
  );

  return { filter, query, setFilter, setQuery };
}
