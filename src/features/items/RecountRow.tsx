import { LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Term } from '../../api/types';
import { AppText, NumberStepper } from '../../components';
import { useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing } from '../../theme';
import type { Recount } from './use-recount';

export function RecountRow({ term, recount }: { term: Term; recount: Recount }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const date = formatShortDate(term.expiryDate, useToday());
  const quantity = recount.getQuantity(term);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{date}</AppText>
        <AppText variant="caption" color={quantity === term.quantity ? 'textSecondary' : 'warning'}>
          {t('items.recount.before', { total: term.quantity })}
        </AppText>
      </View>
      <NumberStepper
        label={t('items.recount.label', { date })}
        value={quantity}
        {...LIMITS.quantity}
        onChange={(value) => recount.setQuantity(term, value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flexGrow: 1, gap: 2 },
});
