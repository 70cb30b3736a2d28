import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, OnlineOnlyBanner, Screen, ScreenHeader } from '../../components';
import { useChain } from '../../context';
import { PlanOptions } from './PlanOptions';
import { PlanStatusCard } from './PlanStatusCard';
import { PlanUsage } from './PlanUsage';
import { PurchaseFooter } from './PurchaseFooter';
import { useSubscription } from './use-subscription';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const chain = useChain();
  const subscription = useSubscription();
  return (
    <Screen
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={t('subscription.title')} />
        </>
      }
      footer={subscription.hasBilling && <PurchaseFooter {...subscription} />}
    >
      <PlanStatusCard chainName={chain.name} state={subscription.state} />
      {subscription.isOffered && <PlanOptions {...subscription} />}
      {!subscription.hasBilling && <Banner message={t('subscription.unavailable')} />}
      <PlanUsage />
    </Screen>
  );
}
