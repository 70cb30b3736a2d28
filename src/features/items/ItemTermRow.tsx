import type { ReactElement } from 'react';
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
}

export function ItemTermRow({ shelfTerm, onPress }: ItemTermRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const today = useToday();
  const authorText = useShelfQuery(({ data }) => getAuthorText(t, data, shelfTerm));
  const { expiryDate, quantity } = shelfTerm.term;

  const content = (
    <>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatLongDate(expiryDate, today)}</AppText>
        <TermBadges shelfTerm={shelfTerm} />
        <AppText variant="caption" color="textSecondary">
          {authorText}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{t('common.pieces', { count: quantity })}</AppText>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
});
