import type { ReactElement } from 'react';
import { ConnectionBanner, Screen } from '../../components';
import { useShelfQuery } from '../../context';
import { CounterGrid } from './CounterGrid';
import { ExpiryChart } from './ExpiryChart';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';
import { RoundCard } from './RoundCard';

export function HomeScreen(): ReactElement {
  const hasTerms = useShelfQuery(({ data }) => data.terms.size > 0);
  const header = (
    <>
      <ConnectionBanner />
      <HomeHeader />
    </>
  );
  return (
    <Screen header={header}>
      <RoundCard hasTerms={hasTerms} />
      {!hasTerms && <FirstSteps />}
      <CounterGrid />
      {hasTerms && <ExpiryChart />}
      {hasTerms && <FirstSteps />}
    </Screen>
  );
}
