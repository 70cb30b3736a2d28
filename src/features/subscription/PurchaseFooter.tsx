import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner } from '../../components';
import { useIsOnline } from '../../context';
import type { Tone } from '../../theme';
import type { PurchaseOutcome } from './purchases';
import type { Subscription } from './use-subscription';

const TONES_BY_OUTCOME: Record<PurchaseOutcome, Tone> = {
  upgraded: 'primary',
  inactive: 'warning',
  unconfirmed: 'warning',
  pending: 'info',
  cancelled: 'neutral',
  failed: 'danger',
  nothingToRestore: 'neutral',
  restoreFailed: 'danger',
};

export function PurchaseFooter({
  isOffered,
  selectedPlan,
  outcome,
  error,
  runningAction,
  runAction,
}: Subscription): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBusy = runningAction !== null;
  return (
    <>
      <ErrorBanner error={error} />
      {outcome && (
        <Banner
          tone={TONES_BY_OUTCOME[outcome]}
          icon={outcome === 'upgraded' ? 'checkmark-circle-outline' : undefined}
          message={t(`subscription.outcomes.${outcome}`)}
        />
      )}
      {isOffered && selectedPlan && (
        <Button
          label={t('subscription.purchase')}
          loading={runningAction === 'purchase'}
          // Offline, the owner would be charged for a plan that cannot be switched on yet.
          disabled={isBusy || !isOnline}
          onPress={() => runAction({ type: 'purchase', planId: selectedPlan.id })}
        />
      )}
      {outcome === 'unconfirmed' ? (
        <Button
          label={t('subscription.confirmNow')}
          loading={isBusy}
          onPress={() => runAction({ type: 'resume' })}
        />
      ) : (
        <Button
          compact
          variant="text"
          label={t('subscription.restore')}
          loading={runningAction === 'restore'}
          disabled={isBusy}
          onPress={() => runAction({ type: 'restore' })}
        />
      )}
    </>
  );
}
