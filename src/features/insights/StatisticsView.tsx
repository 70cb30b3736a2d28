import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, ListRow, MeterRow, RowGroup } from '../../components';
import { useFormatter } from '../../i18n/use-formatter';
import { isEmptyStatistics } from './statistics';
import { SummaryCards, type StatisticsProps } from './SummaryCards';
import { TopItems } from './TopItems';
import { WeeklyChart } from './WeeklyChart';

export function StatisticsView({ statistics, period }: StatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { topItems, topSections, writtenOffQuantity, removedTermCount, removedAfterExpiryCount } =
    statistics;

  if (isEmptyStatistics(statistics)) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SummaryCards statistics={statistics} period={period} />
      <WeeklyChart weeks={statistics.weeks} />
      {removedTermCount > 0 && (
        <>
          <TopItems topItems={topItems} />
          <RowGroup title={t('insights.topSections')}>
            {topSections.map(({ sectionId, name, quantity }) => (
              <MeterRow
                key={sectionId}
                label={name}
                value={t('common.pieces', { count: quantity })}
                fraction={quantity / writtenOffQuantity}
              />
            ))}
          </RowGroup>
          <RowGroup title={t('insights.late.group')}>
            <ListRow
              icon={
                removedAfterExpiryCount > 0 ? 'alert-circle-outline' : 'checkmark-circle-outline'
              }
              tone={removedAfterExpiryCount > 0 ? 'warning' : 'primary'}
              title={t('insights.late.title')}
              subtitle={t('insights.late.ofRemoved', { count: removedTermCount })}
              trailing={
                <AppText variant="headline">{formatNumber(removedAfterExpiryCount)}</AppText>
              }
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
