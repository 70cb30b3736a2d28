import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoStoreMatchState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('stores.noMatch')}
      message={t('stores.noMatchHint')}
    />
  );
}
