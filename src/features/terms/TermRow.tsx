import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CardThumbnail, Touchable } from '../../components';
import { useShelfQuery, useToday } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';
import { spacing } from '../../theme';
import { getTermTags } from './term-text';
import { TermStatusBadge } from './TermStatusBadge';

interface TermRowProps {
  shelfTerm: ShelfTerm;
  onPress: () => void;
}

export function TermRow({ shelfTerm, onPress }: TermRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const { term, card, section } = shelfTerm;
  const tagNames = useShelfQuery((shelf) =>
    joinDetails(getTermTags(shelf.data, shelfTerm).map(({ name }) => name)),
  );
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <CardThumbnail card={card} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {card.title}
          </AppText>
          <TermStatusBadge shelfTerm={shelfTerm} />
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
            {joinDetails([t('common.pieces', { count: term.quantity }), section?.name, tagNames])}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.date}>
            {formatShortDate(term.expiryDate, today)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // With large text, the badge or date wraps below rather than squeezing the title.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  date: { paddingRight: spacing.xs },
});
