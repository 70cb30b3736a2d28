import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../components';
import { usePlatform, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { DateRange } from '../../sync/shelf';
import { spacing } from '../../theme';

const BOUNDS = ['from', 'to'] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { DateTimePicker } = usePlatform();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  /** A date beyond the other bound moves that bound along, so the range is never inverted. */
  function setBound(bound: keyof DateRange, date: string): void {
    const { from, to }: DateRange = { ...range, [bound]: date };
    setEditedBound(null);
    onChange(from && to && from > to ? { from: date, to: date } : { from, to });
  }

  return (
    <View style={styles.fields}>
      {BOUNDS.map((bound) => (
        <View key={bound} style={styles.field}>
          <SelectField
            icon="calendar-outline"
            label={t(`terms.filter.${bound}`)}
            value={range[bound] && formatShortDate(range[bound], today)}
            placeholder={t('terms.filter.anyDate')}
            onPress={() => setEditedBound(bound)}
          />
          {editedBound === bound && (
            <DateTimePicker
              mode="date"
              title={t(`terms.filter.${bound}`)}
              value={range[bound] ?? range.from ?? today}
              onConfirm={(date) => setBound(bound, date)}
              onCancel={() => setEditedBound(null)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  field: { flex: 1 },
});
