import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../api/types';
import { useShelfQuery } from '../context';
import { joinDetails } from '../i18n/format-text';
import { CardThumbnail } from './CardThumbnail';
import { ListRow } from './ListRow';

/** Returns a card's PLU and section, as in `PLU 10432 · Dairy`. */
export function useCardDetails({ plu, sectionId }: Card): string {
  const { t } = useTranslation();
  const section = useShelfQuery((shelf) => shelf.data.sections.get(sectionId));
  return joinDetails([plu && t('common.plu', { plu }), section?.name]);
}

export function CardRow({ card, onPress }: { card: Card; onPress: () => void }): ReactElement {
  return (
    <ListRow
      title={card.title}
      subtitle={useCardDetails(card)}
      maxSubtitleLines={1}
      leading={<CardThumbnail card={card} />}
      onPress={onPress}
    />
  );
}
