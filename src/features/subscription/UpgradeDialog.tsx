import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasProblemCode } from '../../api/has-problem-code';
import { ConfirmDialog } from '../../components';

export type PlanLimit = keyof typeof LIMITS.freePlan;

interface UpgradeDialogProps {
  limit: PlanLimit;
  onClose: () => void;
}

/** Opens Subscription above the current screen, which keeps its input. */
export function UpgradeDialog({ limit, onClose }: UpgradeDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      title={t(`subscription.upgrade.${limit}.title`)}
      message={t(`subscription.upgrade.${limit}.message`, { max: LIMITS.freePlan[limit] })}
      confirmLabel={t('subscription.upgrade.confirm')}
      cancelLabel={t('subscription.upgrade.cancel')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        navigation.navigate('Subscription');
      }}
    />
  );
}

interface PlanLimitPromptProps {
  limit: PlanLimit;
  error: unknown;
}

/** Shows the `UpgradeDialog` once for each `error` that is a `plan_limit_reached` refusal. */
export function PlanLimitPrompt({ limit, error }: PlanLimitPromptProps): ReactElement | null {
  const [dismissedError, setDismissedError] = useState<unknown>(null);
  if (!hasProblemCode(error, 'plan_limit_reached') || error === dismissedError) return null;
  return <UpgradeDialog limit={limit} onClose={() => setDismissedError(error)} />;
}
