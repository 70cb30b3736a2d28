import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose card no longer exists. */
export function DeletedCardScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t('cardEdit.missing.title')}
        message={t('cardEdit.missing.message')}
      />
    </Screen>
  );
}
