import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { Badge, CardThumbnail, ListRow, useCardDetails } from '../../components';
import { useShelfQuery } from '../../context';
import { joinDetails } from '../../i18n/format-text';
import { countPieces } from '../../sync/shelf';

export function ItemRow({ card, onPress }: { card: Card; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const details = useCardDetails(card);
  const pieceCount = useShelfQuery((shelf) => countPieces(shelf.getOpenTermsOfCard(card.id)));
  return (
    <ListRow
      title={card.title}
      subtitle={joinDetails([details, !card.barcode && !card.plu && t('items.noBarcode')])}
      maxSubtitleLines={1}
      leading={<CardThumbnail card={card} />}
      trailing={
        pieceCount > 0 && <Badge tone="primary" label={t('common.pieces', { count: pieceCount })} />
      }
      onPress={onPress}
    />
  );
}
