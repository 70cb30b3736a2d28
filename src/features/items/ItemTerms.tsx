import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import type { ShelfTerm } from '../../sync/shelf';
import { TermActionsSheet } from '../terms/TermActionsSheet';
import { ItemTermRow } from './ItemTermRow';
import { RecountRow } from './RecountRow';
import type { Recount } from './use-recount';

interface ItemTermsProps {
  openTerms: readonly ShelfTerm[];
  recount: Recount;
}

export function ItemTerms({ openTerms, recount }: ItemTermsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTerm, setSelectedTerm] = useState<ShelfTerm | null>(null);

  function renderTerm(shelfTerm: ShelfTerm): ReactElement {
    const { term } = shelfTerm;
    return recount.isActive ? (
      <RecountRow key={term.id} term={term} recount={recount} />
    ) : (
      <ItemTermRow key={term.id} shelfTerm={shelfTerm} onPress={() => setSelectedTerm(shelfTerm)} />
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
