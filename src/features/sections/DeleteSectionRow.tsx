import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Section } from '../../api/types';
import { ConfirmDialog, ListRow, RowGroup, useLeaveScreen } from '../../components';
import { useServerWrite } from '../../components/use-server-write';
import { useShowToast } from '../../context';
import { getErrorMessage } from '../../i18n/error-message';
import { useCardCounts } from './use-sections';

/** Deletes `section`, or says why it cannot be deleted. */
export function DeleteSectionRow({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const cardCount = useCardCounts().get(section.id) ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useServerWrite<{ id: string }, unknown>((api, { id, clientOpId }) =>
    api.DELETE('/sections/{id}', { params: { path: { id }, query: { clientOpId } } }),
  );
  const { id, name, isFallback } = section;

  function deleteSection(): void {
    deletion.mutate(
      { id },
      {
        onSuccess() {
          showToast({ message: t('sections.delete.done', { name }) });
          leaveScreen();
        },
        onError: (error) => showToast({ message: getErrorMessage(t, error) }),
        onSettled: () => setIsConfirming(false),
      },
    );
  }

  if (isFallback || cardCount > 0) {
    return (
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={t('sections.delete.blocked')}
          subtitle={
            isFallback
              ? t('sections.delete.fallback')
              : t('sections.delete.inUse', { count: cardCount })
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('sections.delete.action')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('sections.delete.title', { name })}
          message={t('sections.delete.message')}
          confirmLabel={t('common.delete')}
          loading={deletion.isPending}
          onConfirm={deleteSection}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
