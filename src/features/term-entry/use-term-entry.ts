import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { useLeaveScreen } from '../../components';
import { useClient, useOpenStore, useShowToast } from '../../context';
import type { TermEntryParams } from '../../navigation/entry-screens';
import type { MainScreenProps } from '../../navigation/routes';
import { getTotalsText } from '../terms/term-text';
import { createRowFromNotice, createRowFromScan } from './initial-row';
import { getRowDate, type TermRow } from './term-row';
import { useDateContext } from './use-date-context';
import { useTermForm, type TermForm } from './use-term-form';
import { useTermTexts } from './use-term-texts';

interface TermEntry {
  form: TermForm;
  /** Queues the rows and returns to the previous screen, which confirms the save. */
  saveEntry(): void;
}

export function useTermEntry(card: Card, params: TermEntryParams): TermEntry {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'TermEntry'>['navigation']>();
  const leaveScreen = useLeaveScreen();
  const showToast = useShowToast();
  const { createId } = useClient();
  const { engine, shelf } = useOpenStore();
  const { formatTerm } = useTermTexts();
  const context = useDateContext();

  const form = useTermForm(card, () => {
    const { notices } = engine.status.getState();
    const notice = notices.find(({ operation }) => operation.clientOpId === params.noticeId);
    if (!notice) return createRowFromScan(params.scannedDates ?? {}, card, context, createId);

    const termId = engine.resolveId(notice.operation.id);
    const openTerm = shelf.getOpenTermsOfCard(card.id).find(({ term }) => term.id === termId);
    return createRowFromNotice(notice, openTerm?.term, context, createId);
  });

  function formatRows(rows: readonly TermRow[]): string {
    const quantity = rows.reduce((sum, row) => sum + row.quantity, 0);
    const onlyDate = rows.length === 1 && rows[0] && getRowDate(rows[0], context);
    if (onlyDate) return formatTerm(onlyDate, quantity);
    return getTotalsText(t, { termCount: rows.length, pieceCount: quantity });
  }

  function finishSave(): void {
    const details = formatRows(form.rowsToSave);
    if (navigation.getState().routes.at(-2)?.name === 'Scan') {
      const savedEntry = { clientOpId: form.row.clientOpId, cardId: card.id, details };
      navigation.popTo('Scan', { savedEntry });
    } else {
      showToast({ message: t('scan.saved', { details }) });
      leaveScreen();
    }
  }

  return { form, saveEntry: () => form.saveRows(finishSave, { replacesNotice: params.noticeId }) };
}
