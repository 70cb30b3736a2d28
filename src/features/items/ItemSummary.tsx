import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Card as ItemCard, Section } from '../../api/types';
import { AppText, Card, CardThumbnail } from '../../components';
import { useShelfQuery } from '../../context';
import { spacing } from '../../theme';

const PHOTO_SIZE = 88;
const MAX_TITLE_LENGTH_BESIDE_PHOTO = 48;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {value}
      </AppText>
    </View>
  );
}

function ItemFacts({ card, section }: { card: ItemCard; section?: Section }): ReactElement {
  const { t } = useTranslation();
  const { barcode, plu, shelfLife, variableMeasurePrefix } = card;
  return (
    <View style={styles.facts}>
      <Fact
        label={t(variableMeasurePrefix ? 'items.detail.scaleLabel' : 'items.detail.barcode')}
        value={
          variableMeasurePrefix ? `${variableMeasurePrefix}…` : (barcode ?? t('items.noBarcode'))
        }
      />
      {plu !== null && <Fact label={t('items.detail.plu')} value={plu} />}
      {shelfLife && (
        <Fact
          label={t('items.detail.shelfLife')}
          value={t(`items.shelfLife.${shelfLife.unit}`, { count: shelfLife.amount })}
        />
      )}
      {section && section.discountDays > 0 && (
        <Fact
          label={t('items.detail.discount')}
          value={t('items.detail.discountRule', {
            percent: section.discountPercent,
            count: section.discountDays,
          })}
        />
      )}
    </View>
  );
}

interface ItemSummaryProps {
  card: ItemCard;
  pieceCount: number;
  showsFacts: boolean;
}

export function ItemSummary({ card, pieceCount, showsFacts }: ItemSummaryProps): ReactElement {
  const { t } = useTranslation();
  const section = useShelfQuery(({ data }) => data.sections.get(card.sectionId));
  return (
    <Card style={styles.card}>
      <View style={card.title.length > MAX_TITLE_LENGTH_BESIDE_PHOTO ? styles.column : styles.row}>
        <CardThumbnail card={card} size={PHOTO_SIZE} />
        <View style={styles.titles}>
          <AppText variant="overline" color="primary">
            {section?.name}
          </AppText>
          <AppText role="heading" variant="title">
            {card.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('items.detail.total', { pieces: t('common.pieces', { count: pieceCount }) })}
          </AppText>
        </View>
      </View>
      {showsFacts && <ItemFacts card={card} section={section} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
  titles: { flexShrink: 1, justifyContent: 'center', gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
});
