import type { IsoDate } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Field, SelectField } from '../../components';
import { usePlatform } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing } from '../../theme';
import { setPeriodEnd, type Period, type PeriodPreset } from './report-options';

const PERIOD_ENDS = ['from', 'to'] as const;

interface PeriodFieldsProps {
  presets: readonly PeriodPreset[];
  value: PeriodPreset | Period;
  /** The dates of `value`. */
  period: Period;
  today: IsoDate;
  onChange: (value: PeriodPreset | Period) => void;
}

export function PeriodFields({
  presets,
  value,
  period,
  today,
  onChange,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { DateTimePicker } = usePlatform();
  const [editedEnd, setEditedEnd] = useState<keyof Period | null>(null);
  return (
    <>
      <Field label={t('reports.period')}>
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={t(`reports.presets.${preset}`)}
              selected={preset === value}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipRow>
      </Field>
      <View style={styles.dates}>
        {PERIOD_ENDS.map((end) => (
          <View key={end} style={styles.date}>
            <SelectField
              label={t(`reports.${end}`)}
              value={formatShortDate(period[end], today)}
              icon="calendar-outline"
              onPress={() => setEditedEnd(end)}
            />
          </View>
        ))}
      </View>
      {editedEnd && (
        <DateTimePicker
          mode="date"
          title={t(`reports.${editedEnd}`)}
          value={period[editedEnd]}
          onCancel={() => setEditedEnd(null)}
          onConfirm={(date) => {
            setEditedEnd(null);
            onChange(setPeriodEnd(period, editedEnd, date));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  date: { flexGrow: 1, flexBasis: 'auto', minWidth: '40%' },
});
