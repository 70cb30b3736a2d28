import { LIMITS, type IsoDate } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Card, Chip, ChipRow, Icon, type IconName } from '../../components';
import { createThemedStyles, spacing } from '../../theme';
import { DateDigits } from './DateDigits';
import { DateTools } from './DateTools';
import { ExpiryStatusBadge } from './ExpiryStatusBadge';
import { getRowDate } from './term-row';
import { useDateContext } from './use-date-context';
import type { TermForm } from './use-term-form';
import { useTermTexts } from './use-term-texts';

interface Note {
  icon: IconName;
  text: string;
}

function getNotes(t: TFunction, { row, problem, existingQuantity }: TermForm): Note[] {
  const formatPieces = (count: number): string => t('common.pieces', { count });
  const notes: Note[] = [];
  if (row.isRecount && row.baseTerm) {
    const pieces = formatPieces(row.baseTerm.quantity);
    notes.push({ icon: 'sync-outline', text: t('termEntry.notes.recount', { pieces }) });
  }
  if (existingQuantity > 0 && problem === null) {
    const existing = formatPieces(existingQuantity);
    const total = formatPieces(existingQuantity + row.quantity);
    notes.push({ icon: 'layers-outline', text: t('termEntry.notes.total', { existing, total }) });
  }
  return notes;
}

function useDescription({ problem, expiryDate, otherRows }: TermForm): string | null {
  const { t } = useTranslation();
  const { formatDateInWords, formatTerm } = useTermTexts();
  const context = useDateContext();
  const lastRow = otherRows.at(-1);
  const lastDate = lastRow && getRowDate(lastRow, context);

  // On a small screen the keypad covers the finished rows, so this confirms "Add another".
  if (problem === 'empty' && lastRow && lastDate) {
    return t('termEntry.date.next', { details: formatTerm(lastDate, lastRow.quantity) });
  }
  if (problem) return t(`termEntry.problems.${problem}`, { max: LIMITS.quantity.max });
  return expiryDate && formatDateInWords(expiryDate);
}

interface DateCardProps {
  form: TermForm;
  productionDate?: IsoDate;
}

/** The expiry date in digits and words with its status, or the reason why the row cannot save. */
export function DateCard({ form, productionDate }: DateCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = useDescription(form);
  const { row, problem, expiryDate } = form;
  const isError = problem !== null && problem !== 'empty' && problem !== 'incomplete';
  const label = t(row.isRecount ? 'termEntry.date.recountLabel' : 'termEntry.date.label');

  return (
    <Card
      style={[styles.card, form.activeField === 'date' && styles.active, isError && styles.invalid]}
    >
      <Pressable
        role="button"
        disabled={row.isRecount}
        onPress={() => form.dispatch({ type: 'selectField', field: 'date' })}
      >
        <View style={styles.labelRow}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          {expiryDate && problem !== 'tooFar' && (
            <ExpiryStatusBadge card={form.card} expiryDate={expiryDate} />
          )}
        </View>
        <View style={styles.digitsRow}>
          <DateDigits digits={row.dateDigits} />
          {row.dateSource && (
            <AppText variant="label" color="primary" align="right" style={styles.source}>
              {t(`termEntry.notes.${row.dateSource}`)}
            </AppText>
          )}
        </View>
        <AppText aria-live="polite" variant="caption" color={isError ? 'danger' : 'textSecondary'}>
          {description}
        </AppText>
        {getNotes(t, form).map(({ icon, text }) => (
          <View key={icon} style={styles.note}>
            <Icon name={icon} size={14} color="primary" />
            <AppText variant="captionStrong" color="primary" style={styles.noteText}>
              {text}
            </AppText>
          </View>
        ))}
      </Pressable>
      {row.isRecount ? (
        <ChipRow wrap>
          <Chip
            icon="close"
            label={t('termEntry.date.cancelRecount')}
            onPress={form.cancelRecount}
          />
        </ChipRow>
      ) : (
        <DateTools form={form} productionDate={productionDate} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderWidth: 1.5,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  labelRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  digitsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  source: { flexGrow: 1, flexBasis: 96, paddingRight: spacing.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
}));
