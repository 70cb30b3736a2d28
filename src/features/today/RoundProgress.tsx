import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components';
import type { Round } from '../../sync/shelf';

export function RoundProgress({ round }: { round: Round }): ReactElement | null {
  const { t } = useTranslation();
  const { doneCount, taskCount } = round;
  if (taskCount === 0) return null;
  return (
    <ProgressBar
      fraction={doneCount / taskCount}
      label={t('today.progress', { doneCount, taskCount })}
    />
  );
}
