import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from './ConnectionBanner';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose card was deleted, or refused by the server. */
export function DeletedCardScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <ConnectionBanner />
          <ScreenHeader title={title} />
        </>
      }
    >
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t('cardEdit.missing.title')}
        message={t('cardEdit.missing.message')}
      />
    </Screen>
  );
}
