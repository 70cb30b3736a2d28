import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field } from '../../components';
import { DateRangeFields } from '../terms/DateRangeFields';
import type { Period, PeriodPreset } from './report-options';

interface PeriodFieldsProps {
  presets: readonly PeriodPreset[];
  value: PeriodPreset | Period;
  /** The dates of `value`. */
  period: Period;
  onChange: (value: PeriodPreset | Period) => void;
}

export function PeriodFields({
  presets,
  value,
  period,
  onChange,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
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
      <DateRangeFields range={period} onChange={(range) => onChange({ ...period, ...range })} />
    </Field>
  );
}
