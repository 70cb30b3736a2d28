import { useNavigation } from '@react-navigation/native';
import { canManageStore } from '@shelfround/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Card } from '../../api/types';
import {
  ConnectionBanner,
  DeletedCardScreen,
  DiscardGuard,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components';
import { useCard, useCurrentUser, useShelfQuery } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { useClosedTerms } from '../terms/use-closed-terms';
import { DeleteItemRow } from './DeleteItemRow';
import { ItemActions } from './ItemActions';
import { ItemHistory } from './ItemHistory';
import { ItemSummary } from './ItemSummary';
import { ItemTerms } from './ItemTerms';
import { useRecount } from './use-recount';

const HISTORY_PAGE_SIZE = 5;

function ItemDetail({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const cardId = card.id;
  const openTerms = useShelfQuery((shelf) => shelf.getOpenTermsOfCard(cardId));
  const historyFilter = useMemo(() => ({ itemId: cardId }), [cardId]);
  const closedTerms = useClosedTerms(historyFilter, HISTORY_PAGE_SIZE);
  const recount = useRecount(openTerms.map(({ term }) => term));
  const pieceCount = openTerms.reduce((sum, { term }) => sum + recount.getQuantity(term), 0);

  const header = (
    <>
      <ConnectionBanner />
      <ScreenHeader title={t(recount.isActive ? 'items.recount.title' : 'items.detail.title')}>
        <IconButton
          icon="create-outline"
          label={t('items.detail.edit')}
          onPress={() => navigation.navigate('CardEdit', { cardId })}
        />
      </ScreenHeader>
    </>
  );
  const footer = (
    <ItemActions
      recount={recount}
      canRecount={openTerms.length > 0}
      onAddTerm={() => navigation.navigate('TermEntry', { cardId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ItemSummary card={card} pieceCount={pieceCount} showsFacts={!recount.isActive} />
      <ItemTerms openTerms={openTerms} recount={recount} />
      {!recount.isActive && <ItemHistory closedTerms={closedTerms} />}
      {!recount.isActive && canManageStore(role) && (
        <DeleteItemRow
          card={card}
          openTermCount={openTerms.length}
          hasClosedTerms={closedTerms.terms.length > 0}
        />
      )}
      <DiscardGuard hasUnsavedInput={recount.hasChanges} />
    </Screen>
  );
}

export function ItemDetailScreen({ route }: MainScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation();
  const card = useCard(route.params.cardId);
  return card ? <ItemDetail card={card} /> : <DeletedCardScreen title={t('items.detail.title')} />;
}
