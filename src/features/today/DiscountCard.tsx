import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, CardThumbnail, Icon, ListRow } from '../../components';
import { useToday } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import { isPriceTagMissing, type ShelfTerm } from '../../sync/shelf';
import { createThemedStyles, radius, spacing } from '../../theme';

// Smaller than in other rows, so that the PLU fits on its line at a width of 360.
const THUMBNAIL_SIZE = 46;

interface DiscountCardProps {
  shelfTerm: ShelfTerm;
  isCompleting: boolean;
  onPress: () => void;
  onApplyPriceTag: () => void;
  onMarkSoldOut: () => void;
}

export function DiscountCard(props: DiscountCardProps): ReactElement {
  const { shelfTerm, isCompleting, onPress, onApplyPriceTag, onMarkSoldOut } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const { term, card, section } = shelfTerm;
  const needsPriceTag = isPriceTagMissing(shelfTerm);
  const hasOutdatedPriceTag = needsPriceTag && term.discountAppliedAt !== null;

  const percent = (
    <View style={[styles.percent, !needsPriceTag && styles.appliedPercent]}>
      {!needsPriceTag && <Icon name="checkmark" size={16} color="primary" />}
      <AppText variant="button" color={needsPriceTag ? 'warning' : 'primary'}>
        {t('terms.percentOff', { percent: section?.discountPercent })}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <ListRow
        title={card.title}
        subtitle={joinDetails([
          formatShortDate(term.expiryDate, today),
          t('common.pieces', { count: term.quantity }),
          card.plu && t('common.plu', { plu: card.plu }),
        ])}
        leading={<CardThumbnail card={card} size={THUMBNAIL_SIZE} />}
        trailing={percent}
        disabled={isCompleting}
        onPress={onPress}
      />
      {hasOutdatedPriceTag && (
        <AppText variant="captionStrong" color="warning" style={styles.note}>
          {t('today.outdatedPriceTag', { percent: term.discountPercent })}
        </AppText>
      )}
      {needsPriceTag && (
        <View style={styles.buttons}>
          <Button
            compact
            variant="outline"
            icon="pricetag-outline"
            label={t('today.priceTagApplied')}
            accessibilityLabel={`${t('today.priceTagApplied')}: ${card.title}`}
            disabled={isCompleting}
            onPress={onApplyPriceTag}
            style={styles.applyButton}
          />
          <Button
            compact
            variant="muted"
            label={t('terms.soldOut')}
            accessibilityLabel={`${t('terms.soldOut')}: ${card.title}`}
            disabled={isCompleting}
            onPress={onMarkSoldOut}
            style={styles.soldOutButton}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, marginBottom: spacing.sm },
  percent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.warningContainer,
  },
  appliedPercent: { backgroundColor: colors.primaryContainer },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  applyButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: spacing.md },
  soldOutButton: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
