import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  IconButton,
  OnlineOnlyBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components';
import { useCurrentStore } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { ScopeChips } from './ScopeChips';
import { StatisticsView } from './StatisticsView';
import { useInsights } from './use-insights';

export function InsightsScreen({ navigation }: MainScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation();
  const currentStore = useCurrentStore();
  const { scope, period, query, setScope } = useInsights();

  function openWriteOffReport(): void {
    navigation.navigate('Reports', {
      type: 'write_off',
      storeId: scope.storeId ?? currentStore.id,
      ...period,
    });
  }

  function renderContent(): ReactElement {
    if (query.data) return <StatisticsView statistics={query.data} period={period} />;
    if (query.isFetching) return <SkeletonList />;
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }

  return (
    <Screen
      header={
        <>
          {query.data && <OnlineOnlyBanner />}
          <ScreenHeader title={t('insights.title')}>
            <IconButton
              icon="share-outline"
              label={t('insights.export')}
              onPress={openWriteOffReport}
            />
          </ScreenHeader>
          <ScopeChips scope={scope} onChange={setScope} />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
