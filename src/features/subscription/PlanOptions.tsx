import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, RadioRow, RowGroup, SkeletonList } from '../../components';
import type { Subscription } from './use-subscription';

export function PlanOptions({ plansQuery, selectedPlan, selectPlan }: Subscription): ReactElement {
  const { t } = useTranslation();
  const plans = plansQuery.data ?? [];

  if (plans.length === 0) {
    if (plansQuery.isFetching) return <SkeletonList rowCount={2} />;
    return (
      <RowGroup title={t('subscription.plansGroup')}>
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('common.retry')}
          subtitle={t('subscription.plansFailed')}
          onPress={() => void plansQuery.refetch()}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup title={t('subscription.plansGroup')}>
        {plans.map(({ id, period, formattedPrice }) => (
          <RadioRow
            key={id}
            icon={period === 'year' ? 'calendar-outline' : 'today-outline'}
            title={t(`subscription.periods.${period}.price`, { price: formattedPrice })}
            subtitle={t(`subscription.periods.${period}.description`)}
            selected={id === selectedPlan?.id}
            onPress={() => selectPlan(id)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('subscription.renewalTerms')}
      </AppText>
    </>
  );
}
