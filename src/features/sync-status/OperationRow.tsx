import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListRow, type IconName } from '../../components';
import { joinDetails } from '../../i18n/format-text';
import { useFormatter } from '../../i18n/use-formatter';
import type { Operation, QueuedOperation } from '../../sync/types';
import type { Tone } from '../../theme';

const ICONS: Record<Operation['type'], IconName> = {
  createTerm: 'add',
  editTerm: 'create-outline',
  removeTerm: 'trash-outline',
  markSoldOut: 'bag-check-outline',
  applyDiscount: 'pricetag-outline',
  deleteTerm: 'close',
  createCard: 'cube-outline',
  updateCard: 'cube-outline',
  setCardPhoto: 'image-outline',
  deleteCard: 'cube-outline',
  createTag: 'bookmark-outline',
  updateTag: 'bookmark-outline',
  deleteTag: 'bookmark-outline',
};

interface OperationRowProps {
  entry: QueuedOperation;
  tone?: Tone;
}

export function OperationRow({ entry, tone = 'neutral' }: OperationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { operation, title, expiryDate, occurredAt } = entry;
  const quantity = 'quantity' in operation ? operation.quantity : undefined;
  const details = [
    t(`syncStatus.operations.${operation.type}`),
    expiryDate && formatShortDate(expiryDate, occurredAt.slice(0, 10)),
    quantity !== undefined && t('common.pieces', { count: quantity }),
  ];
  return (
    <ListRow
      leading={<IconDisc icon={ICONS[operation.type]} tone={tone} />}
      title={title}
      subtitle={joinDetails(details)}
    />
  );
}
