import { LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../components';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles, MAX_FIXED_WIDTH_FONT_SCALE, radius, spacing } from '../../theme';
import type { TermForm } from './use-term-form';

/** Pressing the number directs the keypad to it. */
export function QuantityControl({ form }: { form: TermForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { dispatch, row } = form;
  const { quantity } = row;
  const label = t('termEntry.quantity.label');

  return (
    <View style={styles.control}>
      <IconButton
        repeatable
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={quantity <= LIMITS.quantity.min}
        onPress={() => dispatch({ type: 'stepQuantity', step: -1 })}
      />
      <Touchable
        aria-label={t('termEntry.quantity.value', {
          pieces: t('common.pieces', { count: quantity }),
        })}
        onPress={() => dispatch({ type: 'selectField', field: 'quantity' })}
        style={[styles.value, form.activeField === 'quantity' && styles.active]}
      >
        <AppText variant="title" maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}>
          {formatNumber(quantity)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FIXED_WIDTH_FONT_SCALE}
        >
          {t('termEntry.quantity.unit', { count: quantity })}
        </AppText>
      </Touchable>
      <IconButton
        repeatable
        icon="add"
        label={t('common.increase', { label })}
        disabled={quantity >= LIMITS.quantity.max}
        onPress={() => dispatch({ type: 'stepQuantity', step: 1 })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
