import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, ChipRow } from '../../components';
import type { TermForm } from './use-term-form';
import { useTermTexts } from './use-term-texts';

/** The item's open terms. Pressing one recounts it. */
export function ShelfChips({ form }: { form: TermForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTerm } = useTermTexts();
  if (form.shelfTerms.length === 0) return null;

  return (
    <ChipRow>
      <AppText variant="caption" color="textSecondary">
        {t('termEntry.onTheShelf')}
      </AppText>
      {form.shelfTerms.map((term) => {
        const details = formatTerm(term.expiryDate, term.quantity);
        const isSelected = form.row.baseTerm?.id === term.id;
        return (
          <Chip
            key={term.id}
            label={details}
            accessibilityLabel={t('termEntry.recountChip', { details })}
            selected={isSelected}
            onPress={() => (isSelected ? form.cancelRecount() : form.startRecount(term))}
          />
        );
      })}
    </ChipRow>
  );
}
