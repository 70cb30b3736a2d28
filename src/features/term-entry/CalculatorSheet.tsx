import { addDays, addShelfLife, getMaxExpiryDate, type IsoDate } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Card } from '../../api/types';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  ErrorBanner,
  isSameShelfLife,
  parseShelfLifeInput,
  SelectField,
  Sheet,
  ShelfLifeField,
  toShelfLifeInput,
  useSaveOperations,
} from '../../components';
import { useClient, usePlatform, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles, radius, spacing } from '../../theme';
import { useTermTexts } from './use-term-texts';

function CalculatorResult({ expiryDate }: { expiryDate: IsoDate | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateInWords } = useTermTexts();
  const today = useToday();
  return (
    <View accessible role="status" style={[styles.result, expiryDate && styles.knownResult]}>
      <AppText variant="overline" color={expiryDate ? 'primary' : 'textSecondary'}>
        {t('termEntry.date.label')}
      </AppText>
      <AppText variant="bodyStrong" color={expiryDate ? 'text' : 'textSecondary'}>
        {expiryDate ? formatDateInWords(expiryDate) : t('termEntry.calculator.noResult')}
      </AppText>
      {expiryDate && expiryDate > getMaxExpiryDate(today) && (
        <AppText variant="caption" color="danger">
          {t('termEntry.calculator.tooFar')}
        </AppText>
      )}
    </View>
  );
}

interface CalculatorSheetProps {
  card: Card;
  initialProductionDate: IsoDate;
  onDate: (expiryDate: IsoDate) => void;
  onClose: () => void;
}

/** Adds a shelf life to a production date, and stores a changed shelf life on the card. */
export function CalculatorSheet({
  card,
  initialProductionDate,
  onDate,
  onClose,
}: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatter();
  const { DateTimePicker } = usePlatform();
  const { createId } = useClient();
  const today = useToday();
  const { error, saveOperations } = useSaveOperations();
  const [productionDate, setProductionDate] = useState(initialProductionDate);
  const [productionTime, setProductionTime] = useState('00:00');
  const [shelfLifeInput, setShelfLifeInput] = useState(toShelfLifeInput(card.shelfLife));
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  const isInFuture = productionDate > today;
  const shelfLife = parseShelfLifeInput(shelfLifeInput);
  const expiryDate =
    shelfLife && !isInFuture ? addShelfLife(productionDate, shelfLife, productionTime) : null;

  function applyDate(): void {
    if (!shelfLife || !expiryDate) return;
    if (isSameShelfLife(shelfLife, card.shelfLife)) {
      onDate(expiryDate);
      return;
    }
    const fields = { shelfLife };
    saveOperations([{ type: 'updateCard', clientOpId: createId(), id: card.id, fields }], () =>
      onDate(expiryDate),
    );
  }

  function confirmPicker(value: string): void {
    if (pickerMode === 'date') setProductionDate(value);
    else setProductionTime(value);
    setPickerMode(null);
  }

  return (
    <Sheet
      title={t('termEntry.calculator.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <CalculatorResult expiryDate={expiryDate} />
          <Button
            label={t('termEntry.calculator.apply')}
            disabled={!expiryDate || expiryDate > getMaxExpiryDate(today)}
            onPress={applyDate}
          />
        </>
      }
    >
      <View>
        <SelectField
          label={t('termEntry.calculator.productionDate')}
          value={formatLongDate(productionDate, today)}
          error={isInFuture ? t('termEntry.calculator.futureProductionDate') : undefined}
          icon="calendar-outline"
          onPress={() => setPickerMode('date')}
        />
        <ChipRow wrap>
          {(['today', 'yesterday'] as const).map((name, daysAgo) => (
            <Chip
              key={name}
              label={t(`termEntry.calculator.${name}`)}
              selected={productionDate === addDays(today, -daysAgo)}
              onPress={() => setProductionDate(addDays(today, -daysAgo))}
            />
          ))}
          {shelfLifeInput.unit === 'hours' && (
            <Chip
              icon="time-outline"
              label={formatTime(productionTime)}
              accessibilityLabel={`${t('termEntry.calculator.productionTime')}: ${formatTime(productionTime)}`}
              onPress={() => setPickerMode('time')}
            />
          )}
        </ChipRow>
      </View>
      <ShelfLifeField
        value={shelfLifeInput}
        hint={t('termEntry.calculator.shelfLifeHint')}
        onChange={setShelfLifeInput}
      />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          {...(pickerMode === 'date'
            ? {
                title: t('termEntry.calculator.productionDate'),
                value: isInFuture ? today : productionDate,
                maximumDate: today,
              }
            : { title: t('termEntry.calculator.productionTime'), value: productionTime })}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  result: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  knownResult: { backgroundColor: colors.primaryContainer },
}));
