import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { BlockedDeleteRow, DeleteRow, RowGroup } from '../../components';
import { useClient, useOpenStore } from '../../context';

interface DeleteItemRowProps {
  card: Card;
  openTermCount: number;
  hasClosedTerms: boolean;
}

/** Terms in other stores are unknown to this phone; the server refuses the deletion for them. */
export function DeleteItemRow({
  card,
  openTermCount,
  hasClosedTerms,
}: DeleteItemRowProps): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const { engine } = useOpenStore();

  if (openTermCount > 0 || hasClosedTerms) {
    const reason =
      openTermCount > 0
        ? t('items.delete.hasOpenTerms', { count: openTermCount })
        : t('items.delete.hasClosedTerms');
    return (
      <RowGroup>
        <BlockedDeleteRow title={t('items.delete.blocked')} reason={reason} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <DeleteRow
        label={t('items.delete.action')}
        question={t('items.delete.question')}
        consequence={t('items.delete.message', { title: card.title })}
        doneMessage={t('items.delete.deleted')}
        onDelete={() =>
          engine.enqueue({ type: 'deleteCard', clientOpId: client.createId(), id: card.id })
        }
      />
    </RowGroup>
  );
}
