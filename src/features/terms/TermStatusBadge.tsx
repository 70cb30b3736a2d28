import { EXPIRING_SOON_DAYS } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { joinDetails } from '../../i18n/format-text';
import type { ShelfTerm } from '../../sync/shelf';
import type { Tone } from '../../theme';

function getBadge(t: TFunction, shelfTerm: ShelfTerm): { label: string; tone: Tone } {
  const { status, daysLeft, section } = shelfTerm;
  const days = t('common.days', { count: daysLeft });
  switch (status) {
    case 'removed':
      return { label: t('terms.status.removed'), tone: 'neutral' };
    case 'sold_out':
      return { label: t('terms.status.sold_out'), tone: 'primary' };
    case 'to_remove':
      if (daysLeft > 0) return { label: joinDetails([t('terms.remove'), days]), tone: 'danger' };
      return { label: t(daysLeft < 0 ? 'terms.expired' : 'terms.today'), tone: 'danger' };
    case 'discount': {
      const percent = t('terms.percentOff', { percent: section?.discountPercent });
      return { label: joinDetails([percent, days]), tone: 'warning' };
    }
    case 'active':
      return { label: days, tone: daysLeft <= EXPIRING_SOON_DAYS ? 'info' : 'neutral' };
  }
}

export function TermStatusBadge({ shelfTerm }: { shelfTerm: ShelfTerm }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...getBadge(t, shelfTerm)} />;
}
