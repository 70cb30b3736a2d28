import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { useShelfQuery, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';
import { spacing } from '../../theme';
import { getAuthorText } from '../terms/term-text';
import { TermBadges } from '../terms/TermBadges';

interface ItemTermRowProps {
  shelfTerm: ShelfTerm;
  onPress?: () => void;
  /** A control below the term. Not allowed together with `onPress`. */
  children?: ReactNode;
}

export function ItemTermRow({ shelfTerm, onPress, children }: ItemTermRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const today = useToday();
  const authorText = useShelfQuery(({ data }) => getAuthorText(t, data, shelfTerm));
  const { expiryDate, quantity } = shelfTerm.term;

  const summary = (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatLongDate(expiryDate, today)}</AppText>
        <TermBadges shelfTerm={shelfTerm} />
        <AppText variant="caption" color="textSecondary">
          {authorText}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{t('common.pieces', { count: quantity })}</AppText>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.row}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {summary}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
