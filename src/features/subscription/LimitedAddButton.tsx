import { LIMITS } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../components';
import { useChain } from '../../context';
import { UpgradeDialog, type PlanLimit } from './UpgradeDialog';

interface LimitedAddButtonProps {
  label: string;
  limit: PlanLimit;
  usedCount: number;
  onPress: () => void;
}

/** At the free plan's limit it offers the upgrade, before the user fills in a form. */
export function LimitedAddButton({
  label,
  limit,
  usedCount,
  onPress,
}: LimitedAddButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFreePlan = useChain().plan === 'free';
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const max = LIMITS.freePlan[limit];
  const isAtLimit = isFreePlan && usedCount >= max;
  return (
    <>
      {isFreePlan && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('subscription.freePlanUsage', { used: usedCount, max })}
        </AppText>
      )}
      <Button
        icon="add"
        label={label}
        onPress={isAtLimit ? () => setIsPromptOpen(true) : onPress}
      />
      {isPromptOpen && <UpgradeDialog limit={limit} onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}
