import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Section } from '../../api/types';
import { BlockedDeleteRow, ServerDeleteRow } from '../../components';
import { useCardCounts } from './use-sections';

/** Deletes `section`, or says why it cannot be deleted. */
export function DeleteSectionRow({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const { id, name, isFallback } = section;
  const cardCount = useCardCounts().get(id) ?? 0;

  if (isFallback || cardCount > 0) {
    const reason = isFallback
      ? t('sections.delete.fallback')
      : t('sections.delete.inUse', { count: cardCount });
    return <BlockedDeleteRow title={t('sections.delete.blocked')} reason={reason} />;
  }
  return (
    <ServerDeleteRow
      label={t('sections.delete.action')}
      question={t('sections.delete.title', { name })}
      consequence={t('sections.delete.message')}
      doneMessage={t('sections.delete.done', { name })}
      sendDelete={(api, query) => api.DELETE('/sections/{id}', { params: { path: { id }, query } })}
    />
  );
}
