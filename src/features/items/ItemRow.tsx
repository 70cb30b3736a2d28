import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { Badge, CardThumbnail, ListRow } from '../../components';
import { useShelfQuery } from '../../context';
import { countPieces } from '../../sync/shelf';
import { joinDetails } from '../terms/term-text';

export function ItemRow({ card, onPress }: { card: Card; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const sectionName = useShelfQuery(({ data }) => data.sections.get(card.sectionId)?.name);
  const pieceCount = useShelfQuery((shelf) => countPieces(shelf.getOpenTermsOfCard(card.id)));
  return (
    <ListRow
      title={card.title}
      subtitle={joinDetails([
        sectionName,
        card.plu && t('common.plu', { plu: card.plu }),
        card.barcode === null && t('items.noBarcode'),
      ])}
      leading={<CardThumbnail card={card} />}
      trailing={
        pieceCount > 0 && <Badge tone="primary" label={t('common.pieces', { count: pieceCount })} />
      }
      onPress={onPress}
    />
  );
}
