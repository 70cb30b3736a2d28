import type { IsoDate } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import { Badge } from '../../components';
import { useShelfQuery, useToday } from '../../context';

interface ExpiryStatusBadgeProps {
  card: Card;
  expiryDate: IsoDate;
}

/** The status that a term of `card` gets with `expiryDate`. */
export function ExpiryStatusBadge({ card, expiryDate }: ExpiryStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const status = useShelfQuery((shelf) => shelf.getStatus(card, expiryDate));
  const section = useShelfQuery((shelf) => shelf.data.sections.get(card.sectionId));

  if (expiryDate < today) {
    return (
      <Badge tone="danger" icon="alert-circle-outline" label={t('termEntry.status.expired')} />
    );
  }
  switch (status) {
    case 'to_remove':
      return <Badge tone="danger" icon="trash-outline" label={t('termEntry.status.toRemove')} />;
    case 'discount': {
      const label = t('termEntry.status.discount', { percent: section?.discountPercent ?? 0 });
      return <Badge tone="warning" icon="pricetag-outline" label={label} />;
    }
    case 'active':
      return <Badge tone="primary" icon="checkmark" label={t('termEntry.status.active')} />;
  }
}
