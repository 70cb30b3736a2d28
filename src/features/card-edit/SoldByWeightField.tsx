import {
  DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH,
  getInStoreCode,
  VARIABLE_MEASURE_PREFIX_LENGTHS,
} from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RowGroup, ScaleLabelCode, SegmentedControl, SwitchRow } from '../../components';
import { spacing } from '../../theme';
import type { CardValues } from './card-values';

/** Renders nothing unless the barcode can be a scale label. */
export function SoldByWeightField({
  control,
}: {
  control: Control<CardValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const barcode = useWatch({ control, name: 'barcode' });
  const { value: prefixLength, onChange } = useController({ control, name: 'prefixLength' }).field;
  if (getInStoreCode(barcode) === null) return null;

  const options = VARIABLE_MEASURE_PREFIX_LENGTHS.map((length: number) => ({
    value: length,
    label: t('cardEdit.weight.digits', { count: length }),
  }));
  return (
    <RowGroup>
      <SwitchRow
        icon="scale-outline"
        title={t('cardEdit.weight.title')}
        subtitle={t('cardEdit.weight.subtitle')}
        value={prefixLength !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_VARIABLE_MEASURE_PREFIX_LENGTH : null)}
      />
      {prefixLength !== null && (
        <View style={styles.prefix}>
          <ScaleLabelCode barcode={barcode} prefixLength={prefixLength} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('cardEdit.weight.explanation')}
          </AppText>
          <SegmentedControl options={options} value={prefixLength} onChange={onChange} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ prefix: { gap: spacing.sm, padding: spacing.md } });
