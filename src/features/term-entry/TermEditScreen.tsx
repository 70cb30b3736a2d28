import { isOpenStatus } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Card, Term } from '../../api/types';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  useLeaveScreen,
} from '../../components';
import { useCard, useClient, useOpenStore, useShowToast } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { createRowForTerm } from './term-row';
import { TermFormLayout } from './TermFormLayout';
import { useDateContext } from './use-date-context';
import { useTermForm } from './use-term-form';
import { useTermTexts } from './use-term-texts';

function TermEditForm({ term, card }: { term: Term; card: Card }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useClient();
  const { dateOrder } = useDateContext();
  const { formatTerm } = useTermTexts();
  const showToast = useShowToast();
  const leaveScreen = useLeaveScreen();
  const form = useTermForm(card, () => createRowForTerm(term, dateOrder, createId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function leaveWithMessage(message: string): void {
    showToast({ message });
    leaveScreen();
  }

  function deleteTerm(): void {
    setIsConfirmingDelete(false);
    const { clientOpId } = form.row;
    form.saveOperations(
      [{ type: 'deleteTerm', clientOpId, id: term.id, baseQuantity: term.quantity }],
      () => leaveWithMessage(t('termEntry.edit.deleted')),
    );
  }

  return (
    <TermFormLayout
      title={t('termEntry.editTitle')}
      form={form}
      headerAction={
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('termEntry.edit.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
    >
      <Button
        label={t('common.save')}
        disabled={form.problem !== null}
        onPress={() => form.saveRows(() => leaveWithMessage(t('termEntry.edit.saved')))}
        style={styles.save}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          destructive
          title={t('termEntry.edit.deleteTitle')}
          message={t('termEntry.edit.deleteMessage', {
            details: formatTerm(term.expiryDate, term.quantity),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteTerm}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </TermFormLayout>
  );
}

export function TermEditScreen({ route }: MainScreenProps<'TermEdit'>): ReactElement {
  const { t } = useTranslation();
  const { engine } = useOpenStore();
  // The form edits the term as it was when the screen opened. Its quantity is the `baseQuantity`.
  const [term] = useState(() => engine.data.terms.get(engine.resolveId(route.params.termId)));
  const card = useCard(term?.itemId);

  if (term && card && isOpenStatus(term.status)) return <TermEditForm term={term} card={card} />;
  return (
    <Screen header={<ScreenHeader title={t('termEntry.editTitle')} />}>
      <EmptyState
        icon="checkmark-done-outline"
        tone="neutral"
        title={t('termEntry.edit.missingTitle')}
        message={t('termEntry.edit.missingMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
