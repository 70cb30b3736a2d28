import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Card } from '../../api/types';
import { Button, DeletedCardScreen, IconButton } from '../../components';
import { useCard } from '../../context';
import type { TermEntryParams } from '../../navigation/entry-screens';
import type { MainScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ShelfChips } from './ShelfChips';
import { TermFormLayout } from './TermFormLayout';
import { useTermEntry } from './use-term-entry';

function TermEntryForm({ card, params }: { card: Card; params: TermEntryParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, saveEntry } = useTermEntry(card, params);
  const rowCount = form.rowsToSave.length;

  return (
    <TermFormLayout
      title={t('termEntry.addTitle')}
      form={form}
      productionDate={params.scannedDates?.productionDate}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('termEntry.editItem')}
          onPress={() => navigation.navigate('CardEdit', { cardId: card.id })}
        />
      }
      shelfChips={<ShelfChips form={form} />}
    >
      <Button
        variant="outline"
        label={t('termEntry.addAnother')}
        disabled={form.problem !== null}
        onPress={() => form.openRow()}
        style={styles.addAnother}
      />
      <Button
        label={
          form.otherRows.length > 0 && rowCount > 0
            ? t('termEntry.saveRows', { count: rowCount })
            : t('common.save')
        }
        disabled={rowCount === 0}
        onPress={saveEntry}
        style={styles.save}
      />
    </TermFormLayout>
  );
}

export function TermEntryScreen({ route }: MainScreenProps<'TermEntry'>): ReactElement {
  const { t } = useTranslation();
  const { params } = route;
  const card = useCard(params.cardId);
  if (!card) return <DeletedCardScreen title={t('termEntry.addTitle')} />;
  return <TermEntryForm card={card} params={params} />;
}

const styles = StyleSheet.create({
  addAnother: { maxWidth: '50%' },
  save: { flex: 1, paddingHorizontal: spacing.sm },
});
