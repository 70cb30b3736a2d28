import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';

export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('terms.noMatch.title')}
      message={t('terms.noMatch.message')}
    >
      <Button variant="outline" label={t('terms.noMatch.clear')} onPress={onClear} />
    </EmptyState>
  );
}
