import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getResponseData } from '../../api/get-response-data';
import { useServerQuery } from '../../components';
import { useClient, useCurrentStore } from '../../context';
import type { Period } from '../reports/report-options';
import { useStoreToday } from '../stores/use-store-today';
import { getWeeksPeriod, type Statistics } from './statistics';

const DEFAULT_WEEK_COUNT = 6;

export interface InsightsScope {
  weekCount: number;
  /** Null for the whole chain. */
  storeId: string | null;
}

interface Insights {
  scope: InsightsScope;
  period: Period;
  query: UseQueryResult<Statistics>;
  setScope: (scope: InsightsScope) => void;
}

export function useInsights(): Insights {
  const { api } = useClient();
  const currentStore = useCurrentStore();
  const [scope, setScope] = useState<InsightsScope>({
    weekCount: DEFAULT_WEEK_COUNT,
    storeId: currentStore.id,
  });
  const period = getWeeksPeriod(scope.weekCount, useStoreToday(scope.storeId));
  const parameters = { ...period, storeId: scope.storeId ?? undefined };
  const query = useServerQuery(['statistics', parameters], () =>
    getResponseData(api.GET('/statistics', { params: { query: parameters } })),
  );
  return { scope, period, query, setScope };
}
