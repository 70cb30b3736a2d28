import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, RowGroup, Touchable } from '../../components';
import { spacing } from '../../theme';
import { ExpiryStatusBadge } from './ExpiryStatusBadge';
import { getRowDate, type TermRow } from './term-row';
import { useDateContext } from './use-date-context';
import type { TermForm } from './use-term-form';
import { useTermTexts } from './use-term-texts';

function FinishedRow({ form, row }: { form: TermForm; row: TermRow }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTerm } = useTermTexts();
  const expiryDate = getRowDate(row, useDateContext());
  if (!expiryDate) return null;

  const details = formatTerm(expiryDate, row.quantity);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('termEntry.editRow', { details })}
        onPress={() => form.openRow(row)}
        style={styles.summary}
      >
        <Icon name={row.isRecount ? 'sync-outline' : 'add'} size={18} color="primary" />
        <AppText variant="bodyStrong" style={styles.details}>
          {details}
        </AppText>
        <ExpiryStatusBadge card={form.card} expiryDate={expiryDate} />
      </Touchable>
      <IconButton
        variant="plain"
        color="textSecondary"
        icon="close"
        label={t('termEntry.removeRow', { details })}
        onPress={() => form.dispatch({ type: 'removeRow', row })}
      />
    </View>
  );
}

/** The rows that "Add another" has finished. Pressing one puts it back on the keypad. */
export function OtherRows({ form }: { form: TermForm }): ReactElement | null {
  if (form.otherRows.length === 0) return null;
  return (
    <RowGroup>
      {form.otherRows.map((row) => (
        <FinishedRow key={row.clientOpId} form={form} row={row} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  details: { flex: 1 },
});
