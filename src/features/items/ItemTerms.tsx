import { LIMITS } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, NumberStepper, RowGroup } from '../../components';
import { useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { ShelfTerm } from '../../sync/shelf';
import { TermActionsSheet } from '../terms/TermActionsSheet';
import { ItemTermRow } from './ItemTermRow';
import type { Recount } from './use-recount';

interface ItemTermsProps {
  openTerms: readonly ShelfTerm[];
  recount: Recount;
}

export function ItemTerms({ openTerms, recount }: ItemTermsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const [selectedTerm, setSelectedTerm] = useState<ShelfTerm | null>(null);

  function renderTerm(shelfTerm: ShelfTerm): ReactElement {
    const { term } = shelfTerm;
    if (!recount.isActive) {
      return (
        <ItemTermRow
          key={term.id}
          shelfTerm={shelfTerm}
          onPress={() => setSelectedTerm(shelfTerm)}
        />
      );
    }
    return (
      <ItemTermRow key={term.id} shelfTerm={shelfTerm}>
        <NumberStepper
          label={t('items.recount.label', { date: formatShortDate(term.expiryDate, today) })}
          value={recount.getQuantity(term)}
          {...LIMITS.quantity}
          onChange={(quantity) => recount.setQuantity(term, quantity)}
        />
      </ItemTermRow>
    );
  }

  return (
    <>
      <RowGroup title={t('items.detail.onShelf')} count={openTerms.length}>
        {openTerms.map(renderTerm)}
        {openTerms.length === 0 && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('items.detail.noTerms')}
            subtitle={t('items.detail.noTermsDetail')}
          />
        )}
      </RowGroup>
      {selectedTerm && (
        <TermActionsSheet
          shelfTerm={selectedTerm}
          hasItemLink={false}
          onClose={() => setSelectedTerm(null)}
        />
      )}
    </>
  );
}
